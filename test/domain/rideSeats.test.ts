import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { getStop, listSegments } from '@ayari/domain/rides/route';
import { getSearchKey, listSearchKeys } from '@ayari/domain/rides/search';
import { countFreeSeats, releaseSeats, reserveSeats } from '@ayari/domain/rides/seats';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildRide } from '../support/rideDocuments';

type Request = Segment & { seats: number };

const SEGMENTS = listSegments(buildRide().stops);
const LEG_INDEXES = [0, 1, 2];

const seatCounts = fc.integer({ min: 1, max: 6 });
const rides = fc
  .record({
    seats_total: seatCounts,
    leg_prices: fc.option(fc.constant<number[]>([100, 200, 200]), { freq: 3 }),
  })
  .map((fields) => buildRide(fields));
const requests = fc
  .tuple(fc.constantFrom(...SEGMENTS), fc.integer({ min: 1, max: 3 }))
  .map(([segment, seats]): Request => ({ ...segment, seats }));
/** A number cancels the held request at that index, modulo their count. */
const operationLists = fc.array(fc.oneof(requests, requests, fc.nat()), {
  maxLength: 30,
  size: 'max',
});

/** The reference model: it counts from the requests and ignores `leg_seats_taken`. */
function isOversold(ride: Ride, heldRequests: Request[]): boolean {
  return LEG_INDEXES.some((leg) => {
    const aboard = heldRequests.filter(
      ({ from_index, to_index }) => !ride.leg_prices || (from_index <= leg && leg < to_index),
    );
    return aboard.reduce((total, { seats }) => total + seats, 0) > ride.seats_total;
  });
}

function checkProperty(assertState: (ride: Ride, heldRequests: Request[]) => void) {
  const property = fc.property(rides, operationLists, (emptyRide, operations) => {
    let ride = emptyRide;
    const heldRequests: Request[] = [];
    for (const operation of operations) {
      if (typeof operation === 'number') {
        const [cancelled] = heldRequests.splice(operation % heldRequests.length, 1);
        if (cancelled) ride = releaseSeats(ride, cancelled, cancelled.seats);
      } else if (countFreeSeats(ride, operation) >= operation.seats) {
        ride = reserveSeats(ride, operation, operation.seats);
        heldRequests.push(operation);
      }
      assertState(ride, heldRequests);
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 200 });
}

test('no leg is ever oversold', () => {
  checkProperty((ride, heldRequests) => expect(isOversold(ride, heldRequests)).toBe(false));
});

test('cancelling every booking restores every seat', () => {
  checkProperty((ride, heldRequests) => {
    const restored = heldRequests.reduce(
      (current, held) => releaseSeats(current, held, held.seats),
      ride,
    );
    expect(restored.leg_seats_taken).toEqual([0, 0, 0]);
  });
});

test('a segment has a search key exactly while one more seat fits on it', () => {
  checkProperty((ride, heldRequests) => {
    const expected = SEGMENTS.filter(
      (segment) => !isOversold(ride, [...heldRequests, { ...segment, seats: 1 }]),
    ).map(({ from_index, to_index }) =>
      getSearchKey(getStop(ride.stops, from_index), getStop(ride.stops, to_index), '2027-03-04'),
    );
    expect(listSearchKeys(ride)).toEqual(expected);
  });
});

test('reserving more seats than are free throws', () => {
  expect(() => reserveSeats(buildRide(), { from_index: 0, to_index: 1 }, 4)).toThrow(RangeError);
});

import { findNextTrip } from '@ayari/domain/rides/nextTrip';
import { DAY_MS, HOUR_MS } from '@ayari/domain/time/durations';
import { expect, test } from 'vitest';

import { buildBooking, buildRide } from '../support/rideDocuments';
import { START_MS } from '../support/startTime';

const ride = buildRide();
const laterRide = buildRide({ id: 'ride2' }, { date: '2027-03-08' });

test('the earliest trip is next, in either role', () => {
  const booking = buildBooking();
  expect(findNextTrip([laterRide], [booking], START_MS)).toMatchObject({ booking });
});

test('a ride stays next until it arrives', () => {
  expect(findNextTrip([ride, laterRide], [], ride.depart_at + HOUR_MS)).toMatchObject({ ride });
  expect(findNextTrip([ride, laterRide], [], ride.depart_at + DAY_MS)).toMatchObject({
    ride: laterRide,
  });
});

test('an arrived ride is returned when no other trip follows', () => {
  expect(findNextTrip([ride], [], ride.depart_at + DAY_MS)).toMatchObject({ ride });
});

test('an expired request is not a trip', () => {
  const booking = buildBooking({ status: 'requested' });
  expect(findNextTrip([], [booking], booking.respond_by_at)).toBeUndefined();
});

import { getRoutePriceId } from '@ayari/domain/rides/pricing';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  acceptBooking,
  completeRide,
  createPassenger,
  requestBooking,
  setUpAcceptedBooking,
  setUpRequest,
  setUpRide,
  TOWN_IDS,
} from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function runSweepsAt(nowMs: number) {
  server.clock.setTime(nowMs);
  expect((await server.runSweeps()).failedCount).toBe(0);
}

const getDriverBalance = (driver) => server.getDocument('balances', `${driver.id}_NGN`);

describe('sweeps', () => {
  test.each([
    [12 * HOUR_MS - 1, null],
    [12 * HOUR_MS, 'expired'],
  ])('%i ms after a request, its cancellation_reason is %s', async (elapsedMs, expected) => {
    const { booking } = await setUpRequest(server);
    await runSweepsAt(booking.created_at + elapsedMs);
    expect((await server.getDocument('bookings', booking.id)).cancellation_reason).toBe(expected);
  });

  test('an expired request releases its seats and its holding', async () => {
    const { booking, ride, passenger } = await setUpRequest(server);
    await runSweepsAt(booking.respond_by_at);
    expect(await server.getDocument('rides', ride.id)).toEqual(ride);
    expect((await server.getDocument('usage', passenger.id)).holdings.pending_requests).toEqual([]);
  });

  test('a request expires at departure if that is sooner than 12 hours', async () => {
    const { booking, ride } = await setUpRequest(server, { date: '2027-03-01', time: '10:00' });
    await runSweepsAt(ride.depart_at);
    expect((await server.getDocument('bookings', booking.id)).cancellation_reason).toBe('expired');
  });

  test('at departure a ride leaves the search and the open rides of its driver', async () => {
    const { ride, driver } = await setUpRide(server);
    await runSweepsAt(ride.depart_at);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({
      status: 'departed',
      search_keys: [],
    });
    expect((await server.getDocument('usage', driver.id)).holdings.open_rides).toEqual([]);
  });

  test('48 hours after departure the ride completes and the earning starts clearing', async () => {
    const { ride, driver } = await setUpAcceptedBooking(server);
    await runSweepsAt(ride.depart_at + 48 * HOUR_MS - 1);
    expect(await server.getBalanceAmount(driver.id, 'NGN')).toBe(0);
    await runSweepsAt(ride.depart_at + 48 * HOUR_MS);
    expect(await getDriverBalance(driver)).toMatchObject({ amount: 1000, clearing_amount: 1000 });
  });
});

describe('a late sweep changes no outcome', () => {
  test('an expired request cannot be accepted', async () => {
    const { booking } = await setUpRequest(server);
    server.clock.setTime(booking.respond_by_at);
    await expect(acceptBooking(server, booking)).rejects.toThrow('invalid_state');
  });

  test('the seats of an expired request can be booked', async () => {
    const { booking, ride } = await setUpRequest(server, { seats_total: 2 });
    const { id } = await createPassenger(server);
    server.clock.setTime(booking.respond_by_at);
    expect(await requestBooking(server, id, ride, { seats: 2 })).toMatchObject({
      status: 'requested',
    });
  });

  test('a ride past its departure cannot be booked', async () => {
    const { ride, passenger } = await setUpRide(server);
    server.clock.setTime(ride.depart_at);
    await expect(requestBooking(server, passenger.id, ride)).rejects.toThrow('ride_closed');
  });

  test.each([[[0, 48, 72]], [[100]]])(
    'sweeps at hours %j settle the booking alike',
    async (hours) => {
      const { ride, booking, driver } = await setUpAcceptedBooking(server);
      for (const hour of hours) await runSweepsAt(ride.depart_at + hour * HOUR_MS);
      expect(await getDriverBalance(driver)).toMatchObject({ amount: 1000, clearing_amount: 0 });
      expect(await server.getDocument('bookings', booking.id)).toMatchObject({
        status: 'completed',
        clears_at: ride.depart_at + 72 * HOUR_MS,
        is_settled: true,
        due_at: null,
      });
    },
  );
});

describe('completeRide', () => {
  const priceId = getRoutePriceId(TOWN_IDS.lagos, TOWN_IDS.beninCity, 'NGN');

  test('is refused before departure', async () => {
    const { ride, driver } = await setUpRide(server);
    server.clock.setTime(ride.depart_at - 1);
    await expect(server.call(driver.id, 'completeRide', { ride_id: ride.id })).rejects.toThrow(
      'ride_not_departed',
    );
  });

  test('cannot pay twice', async () => {
    const { ride } = await setUpAcceptedBooking(server);
    await completeRide(server, ride);
    await expect(completeRide(server, ride)).rejects.toThrow('invalid_state');
  });

  test('counts one trip for the driver and one for each passenger', async () => {
    const { ride } = await setUpAcceptedBooking(server);
    const { id } = await createPassenger(server);
    await acceptBooking(server, await requestBooking(server, id, ride));
    await completeRide(server, ride);
    const profiles = await server.listDocuments('profiles');
    expect(profiles.map((profile) => profile.trips_completed)).toEqual([1, 1, 1]);
  });

  test('records the typical price of the route', async () => {
    const { ride } = await setUpAcceptedBooking(server);
    await completeRide(server, ride);
    expect((await server.getDocument('routePrices', priceId)).typical_price).toBe(500);
  });

  test('a ride without passengers builds no history', async () => {
    const { ride, driver } = await setUpRide(server);
    await completeRide(server, ride);
    expect((await server.getDocument('profiles', driver.id)).trips_completed).toBe(0);
    expect(await server.findDocument('routePrices', priceId)).toBeUndefined();
  });
});

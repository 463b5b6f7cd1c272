import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { completeRide, requestBooking, setUpAcceptedBooking, setUpRequest } from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const cancelBooking = (uid: string, booking: Booking, refund_amount: number) =>
  server.call(uid, 'cancelBooking', { booking_id: booking.id, refund_amount });
const cancelRide = (ride: Ride) =>
  server.call(ride.driver_id, 'cancelRide', { ride_id: ride.id, scope: 'single' });
const getCancelledTripCount = async (uid: string) =>
  (await server.getDocument('profiles', uid)).trips_cancelled;

async function setUpLateCancellation() {
  const trip = await setUpAcceptedBooking(server);
  server.clock.setTime(trip.ride.depart_at - 2 * HOUR_MS);
  await cancelBooking(trip.passenger.id, trip.booking, 500);
  return trip;
}

describe('a passenger cancels', () => {
  test('acceptance 4: a full ride leaves the search, and a cancellation restores it', async () => {
    const { ride, booking, passenger } = await setUpAcceptedBooking(
      server,
      { seats_total: 1 },
      { seats: 1 },
    );
    expect(await server.getDocument('rides', ride.id)).toMatchObject({
      status: 'full',
      search_keys: [],
    });
    await cancelBooking(passenger.id, booking, 500);
    expect(await server.getDocument('rides', ride.id)).toEqual(ride);
  });

  test('more than 24 hours before departure, the refund is full', async () => {
    const { ride, booking, passenger } = await setUpAcceptedBooking(server);
    server.clock.setTime(ride.depart_at - 24 * HOUR_MS - 1);
    await cancelBooking(passenger.id, booking, 1000);
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
  });

  test('acceptance 5: 2 hours before departure, 500 of 1,000 is refunded', async () => {
    const { passenger } = await setUpLateCancellation();
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(500);
  });

  test('the other half stays held', async () => {
    const { booking } = await setUpLateCancellation();
    const expected = { status: 'cancelled', held_amount: 500, is_settled: false };
    expect(await server.getDocument('bookings', booking.id)).toMatchObject(expected);
  });

  test('the held half goes to the driver when the ride completes', async () => {
    const { ride, driver } = await setUpLateCancellation();
    await completeRide(server, ride);
    expect(await server.getDocument('balances', `${driver.id}_NGN`)).toMatchObject({
      amount: 500,
      clearing_amount: 0,
    });
  });

  test('the held half is refunded if the ride is cancelled', async () => {
    const { ride, passenger } = await setUpLateCancellation();
    await cancelRide(ride);
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
  });

  test('she can book the same ride again', async () => {
    const { ride, passenger } = await setUpLateCancellation();
    expect(await requestBooking(server, passenger.id, ride)).toMatchObject({ status: 'requested' });
  });

  test('a refund that has shrunk since she saw it is refused', async () => {
    const { ride, booking, passenger } = await setUpAcceptedBooking(server);
    server.clock.setTime(ride.depart_at - 24 * HOUR_MS);
    await expect(cancelBooking(passenger.id, booking, 1000)).rejects.toMatchObject({
      code: 'amount_changed',
      params: { amount: 500, currency: 'NGN' },
    });
  });

  test('after departure it is refused', async () => {
    const { ride, booking, passenger } = await setUpAcceptedBooking(server);
    server.clock.setTime(ride.depart_at);
    await expect(cancelBooking(passenger.id, booking, 500)).rejects.toThrow('ride_departed');
  });

  test('an accepted trip counts on her profile', async () => {
    const { passenger } = await setUpLateCancellation();
    expect(await getCancelledTripCount(passenger.id)).toBe(1);
  });

  test('a withdrawn request does not count on her profile', async () => {
    const { booking, passenger } = await setUpRequest(server);
    await cancelBooking(passenger.id, booking, 0);
    expect(await getCancelledTripCount(passenger.id)).toBe(0);
  });

  test('the trip card is deleted', async () => {
    const { booking } = await setUpLateCancellation();
    expect(await server.findDocument('tripCards', booking.id)).toBeUndefined();
  });
});

describe('a driver cancels', () => {
  test('one booking after departure, with a full refund', async () => {
    const { ride, booking, driver, passenger } = await setUpAcceptedBooking(server);
    server.clock.setTime(ride.depart_at);
    await cancelBooking(driver.id, booking, 1000);
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
  });

  test('a booking on a departed ride, which does not reopen', async () => {
    const { ride, booking, driver } = await setUpAcceptedBooking(server, { seats_total: 2 });
    server.clock.setTime(ride.depart_at);
    await cancelBooking(driver.id, booking, 1000);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({
      status: 'departed',
      search_keys: [],
    });
  });

  test('the ride, and the notice shows the refund and opens the booking', async () => {
    const { ride, booking, passenger } = await setUpAcceptedBooking(server);
    await cancelRide(ride);
    expect(server.listSmsTexts(passenger.phone)).toContainEqual(
      expect.stringContaining('N1,000 is back'),
    );
    expect(server.listPushes(passenger.id).at(-1)?.target).toEqual({
      type: 'booking',
      id: booking.id,
    });
  });

  test('a ride with a request, which refunds nothing', async () => {
    const { ride, booking } = await setUpRequest(server);
    await cancelRide(ride);
    const expected = {
      cancellation_reason: 'ride_cancelled',
      refunded_amount: 0,
      is_settled: true,
    };
    expect(await server.getDocument('bookings', booking.id)).toMatchObject(expected);
  });

  test.each([
    ['an accepted booking', 1, setUpAcceptedBooking],
    ['only a request', 0, setUpRequest],
  ])('a ride with %s, which adds %i to the profile', async (_, expected, setUpTrip) => {
    const { ride, driver } = await setUpTrip(server);
    await cancelRide(ride);
    expect(await getCancelledTripCount(driver.id)).toBe(expected);
  });

  test('a completed ride, which is refused', async () => {
    const { ride } = await setUpAcceptedBooking(server);
    await completeRide(server, ride);
    await expect(cancelRide(ride)).rejects.toThrow('invalid_state');
  });
});

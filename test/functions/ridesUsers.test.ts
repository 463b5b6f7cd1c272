import { createTombstone } from '@ayari/domain/accounts/tombstone';
import { beforeEach, describe, expect, test } from 'vitest';

import { runTransaction } from '../../functions/src/core/transaction';
import { hasUnfinishedRides } from '../../functions/src/rides/unfinished';
import { cancelWomenOnlyTrips } from '../../functions/src/rides/womenOnly';
import {
  acceptBooking,
  completeRide,
  createPassenger,
  offerRide,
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

const suspendUser = (uid: string) => server.updateDocument('users', uid, { status: 'suspended' });
const getBookingStatus = async ({ id }) => (await server.getDocument('bookings', id)).status;

describe('women-only', () => {
  const setUpWomenOnlyTrip = () => setUpAcceptedBooking(server, { women_only: true }, { seats: 1 });
  const listHoldings = async ({ id }) =>
    (await server.getDocument('usage', id)).holdings.women_only;

  test('acceptance 6: a woman can book a women-only ride', async () => {
    const { booking } = await setUpWomenOnlyTrip();
    expect(booking).toMatchObject({ status: 'accepted', women_only: true });
  });

  test.each(['male', 'undisclosed'] as const)('gender %s cannot book', async (gender) => {
    const { ride } = await setUpRide(server, { women_only: true });
    const { id } = await createPassenger(server, 1000, { gender });
    await expect(requestBooking(server, id, ride)).rejects.toThrow('women_only');
  });

  test('a man cannot offer', async () => {
    const { id } = await server.createUser({ gender: 'male' });
    await expect(offerRide(server, id, { women_only: true })).rejects.toThrow('women_only');
  });

  test('several seats need the confirmation about companions', async () => {
    const { ride, passenger } = await setUpRide(server, { women_only: true });
    const requestSeats = (companions_confirmed: boolean) =>
      requestBooking(server, passenger.id, ride, { seats: 2, companions_confirmed });
    await expect(requestSeats(false)).rejects.toThrow('companions_unconfirmed');
    expect(await requestSeats(true)).toMatchObject({ seats: 2 });
  });

  test('both parties have a women_only holding until the ride completes', async () => {
    const { ride, booking, driver, passenger } = await setUpWomenOnlyTrip();
    server.clock.setTime(ride.depart_at);
    await server.runSweeps();
    expect(await Promise.all([driver, passenger].map(listHoldings))).toEqual([
      [ride.id],
      [booking.id],
    ]);
    await completeRide(server, ride);
    expect(await Promise.all([driver, passenger].map(listHoldings))).toEqual([[], []]);
  });

  test.each(['driver', 'passenger'] as const)(
    'correcting the gender of the %s refunds the seat',
    async (role) => {
      const trip = await setUpWomenOnlyTrip();
      await cancelWomenOnlyTrips(server, trip[role].id);
      const expected = { status: 'cancelled', refunded_amount: 500 };
      expect(await server.getDocument('bookings', trip.booking.id)).toMatchObject(expected);
    },
  );

  test('a gender correction leaves other bookings alone', async () => {
    const { booking, passenger } = await setUpAcceptedBooking(server);
    await cancelWomenOnlyTrips(server, passenger.id);
    expect(await getBookingStatus(booking)).toBe('accepted');
  });
});

describe('suspension', () => {
  test('a suspended driver’s ride cannot be booked before the trigger has run', async () => {
    const { ride, driver, passenger } = await setUpRide(server);
    await server.db.doc(`users/${driver.id}`).update({ status: 'suspended' });
    await expect(requestBooking(server, passenger.id, ride)).rejects.toThrow('ride_closed');
  });

  test('a suspended passenger’s request cannot be accepted before the trigger has run', async () => {
    const { booking, passenger } = await setUpRequest(server);
    await server.db.doc(`users/${passenger.id}`).update({ status: 'suspended' });
    await expect(acceptBooking(server, booking)).rejects.toThrow('unavailable');
  });

  test('a driver’s future ride leaves the search', async () => {
    const { ride, driver } = await setUpRide(server);
    await suspendUser(driver.id);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({
      status: 'cancelled',
      search_keys: [],
    });
  });

  test('an event delivered twice refunds and notifies the passenger once', async () => {
    const { driver, passenger } = await setUpAcceptedBooking(server);
    await suspendUser(driver.id);
    const after = await server.getDocument('users', driver.id);
    await server.runTriggers(`users/${driver.id}`, { before: driver, after });
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
    expect(await server.listDocuments('notices', { kind: 'booking_cancelled' })).toHaveLength(1);
  });

  test('a passenger’s seats return to the ride, and the driver is notified', async () => {
    const { ride, driver, passenger } = await setUpAcceptedBooking(server);
    await suspendUser(passenger.id);
    expect(await server.getDocument('rides', ride.id)).toEqual(ride);
    expect(server.listPushes(driver.id).at(-1)?.title).toBe('Booking cancelled');
  });

  test.each([
    ['lagos', 'accepted'],
    ['ore', 'cancelled'],
  ])('just after departure, a booking from %s ends up %s', async (townName, expected) => {
    const { ride, booking, driver } = await setUpAcceptedBooking(
      server,
      {},
      { from_town_id: TOWN_IDS[townName] },
    );
    server.clock.setTime(ride.depart_at);
    await suspendUser(driver.id);
    expect(await getBookingStatus(booking)).toBe(expected);
  });
});

describe('account changes', () => {
  async function setUpSettledTrip() {
    const trip = await setUpAcceptedBooking(server);
    await completeRide(server, trip.ride);
    await server.call(trip.passenger.id, 'confirmTrip', { booking_id: trip.booking.id });
    return trip;
  }

  const checkUnfinishedRides = ({ driver, passenger }) =>
    Promise.all(
      [driver, passenger].map(({ id }) =>
        runTransaction(server, (tx) => hasUnfinishedRides(tx, id)),
      ),
    );

  test('a new name reaches live rides and bookings', async () => {
    const { ride, booking, driver } = await setUpRequest(server);
    await server.updateDocument('users', driver.id, { display_name: 'Amina Yusuf' });
    const expected = { driver: { display_name: 'Amina Yusuf' } };
    expect(await server.getDocument('rides', ride.id)).toMatchObject(expected);
    expect(await server.getDocument('bookings', booking.id)).toMatchObject(expected);
  });

  test('an open ride is unfinished for its driver only', async () => {
    expect(await checkUnfinishedRides(await setUpRide(server))).toEqual([true, false]);
  });

  test('a clearing fare is unfinished for both parties', async () => {
    const trip = await setUpAcceptedBooking(server);
    await completeRide(server, trip.ride);
    expect(await checkUnfinishedRides(trip)).toEqual([true, true]);
  });

  test('a settled trip is finished for both parties', async () => {
    expect(await checkUnfinishedRides(await setUpSettledTrip())).toEqual([false, false]);
  });

  test('deleting a driver removes the name and plate, and keeps the booking', async () => {
    const { booking, driver } = await setUpSettledTrip();
    await server.updateDocument('users', driver.id, createTombstone(driver, server.clock.now()));
    const names = ['rides', 'rideManifests', 'bookings', 'tripCards'] as const;
    const documents = (await Promise.all(names.map((name) => server.listDocuments(name)))).flat();
    expect(documents).toMatchObject([{ id: booking.id, driver: { display_name: '' } }]);
  });
});

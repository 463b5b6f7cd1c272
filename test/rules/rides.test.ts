import type { Ride } from '@ayari/domain/rides/documents';
import { getStop } from '@ayari/domain/rides/route';
import { getStopDate, listNearbyDates } from '@ayari/domain/rides/search';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { assertFails } from '@firebase/rules-unit-testing';
import { getDocs } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import {
  buildBookingRequestsQuery,
  buildPaidCancellationsQuery,
  buildPastBookingsQuery,
  buildPastRidesQuery,
  buildRideBookingsQuery,
  buildRideSearchQuery,
  buildUpcomingBookingsQuery,
  buildUpcomingRidesQuery,
} from '../../src/services/queries/rides';
import {
  offerRide,
  requestBooking,
  setUpAcceptedBooking,
  setUpRequest,
  setUpRide,
  TOWN_IDS,
} from '../support/rides';
import { setUpRules } from '../support/rules';

const { server, connectAs } = setUpRules();

async function listIds(uid: string | null, buildQuery, arg) {
  return (await getDocs(buildQuery(connectAs(uid), arg))).docs.map((snapshot) => snapshot.id);
}

const getRideDate = (ride: Ride) => getStopDate(getStop(ride.itinerary, 0));

describe('search', () => {
  async function setUpSearch() {
    const { driver, ride, passenger: woman } = await setUpRide(server);
    const womenOnlyRide = await offerRide(server, driver.id, { women_only: true, time: '06:00' });
    const man = await server.createUser({ gender: 'male' });
    const searchRides = (uid: string | null, overrides = {}) =>
      listIds(uid, buildRideSearchQuery, {
        fromTownId: TOWN_IDS.sagamu,
        toTownId: TOWN_IDS.ore,
        dates: [getRideDate(ride)],
        isFemale: uid === woman.id,
        womenOnly: false,
        ...overrides,
      });
    return { ride, womenOnlyRide, woman, man, searchRides };
  }

  test('acceptance 2: the reverse direction finds nothing', async () => {
    const { woman, searchRides } = await setUpSearch();
    expect(
      await searchRides(woman.id, { fromTownId: TOWN_IDS.ore, toTownId: TOWN_IDS.sagamu }),
    ).toEqual([]);
  });

  test('acceptance 6: a man does not find a women-only ride', async () => {
    const { ride, man, searchRides } = await setUpSearch();
    expect(await searchRides(man.id)).toEqual([ride.id]);
  });

  test('acceptance 6: a woman finds every ride, earliest first', async () => {
    const { ride, womenOnlyRide, woman, searchRides } = await setUpSearch();
    expect(await searchRides(woman.id)).toEqual([womenOnlyRide.id, ride.id]);
  });

  test('with the toggle on, a woman finds only women-only rides', async () => {
    const { womenOnlyRide, woman, searchRides } = await setUpSearch();
    expect(await searchRides(woman.id, { womenOnly: true })).toEqual([womenOnlyRide.id]);
  });

  test.each([false, true])(
    'a man cannot send a woman’s query with womenOnly %s',
    async (womenOnly) => {
      const { man, searchRides } = await setUpSearch();
      await assertFails(searchRides(man.id, { isFemale: true, womenOnly }));
    },
  );

  test('the nearby days of an empty date find the ride', async () => {
    const { ride, man, searchRides } = await setUpSearch();
    const dates = listNearbyDates(addDaysToDate(getRideDate(ride), 2), getRideDate(ride));
    expect(await searchRides(man.id, { dates })).toEqual([ride.id]);
  });
});

describe('trip lists', () => {
  async function setUpTwoTrips() {
    const { driver, passenger, ride, booking } = await setUpRequest(server);
    const earlierRide = await offerRide(server, driver.id, { time: '06:00' });
    const earlierBooking = await requestBooking(server, passenger.id, earlierRide);
    // A woman can read every ride, which would hide a fault in the rule for a ride's driver.
    await server.updateDocument('users', driver.id, { gender: 'male' });
    return {
      driver,
      passenger,
      rideIds: [earlierRide.id, ride.id],
      bookingIds: [earlierBooking.id, booking.id],
    };
  }

  test('upcoming trips are listed soonest first', async () => {
    const { driver, passenger, rideIds, bookingIds } = await setUpTwoTrips();
    expect(await listIds(driver.id, buildUpcomingRidesQuery, driver.id)).toEqual(rideIds);
    expect(await listIds(passenger.id, buildUpcomingBookingsQuery, passenger.id)).toEqual(
      bookingIds,
    );
  });

  test('past trips are listed latest first', async () => {
    const { driver, passenger, rideIds, bookingIds } = await setUpTwoTrips();
    for (const ride_id of rideIds) {
      await server.call(driver.id, 'cancelRide', { ride_id, scope: 'single' });
    }
    expect(await listIds(driver.id, buildPastRidesQuery, driver.id)).toEqual(rideIds.reverse());
    expect(await listIds(passenger.id, buildPastBookingsQuery, passenger.id)).toEqual(
      bookingIds.reverse(),
    );
  });

  test('a driver lists the requests to answer', async () => {
    const { driver, booking } = await setUpRequest(server);
    expect(await listIds(driver.id, buildBookingRequestsQuery, driver.id)).toEqual([booking.id]);
  });

  test('only the driver lists the paid cancellations of a ride', async () => {
    const { driver, passenger, ride, booking } = await setUpAcceptedBooking(server);
    await server.call(passenger.id, 'cancelBooking', {
      booking_id: booking.id,
      refund_amount: 1000,
    });
    const arg = { rideId: ride.id, uid: driver.id, role: 'driver' } as const;
    expect(await listIds(driver.id, buildPaidCancellationsQuery, arg)).toEqual([booking.id]);
    await assertFails(listIds('stranger', buildPaidCancellationsQuery, arg));
  });

  test.each(['driver', 'passenger'] as const)(
    'only the %s can send their ride bookings query',
    async (role) => {
      const trip = await setUpRequest(server);
      const arg = { rideId: trip.ride.id, uid: trip[role].id, role };
      expect(await listIds(arg.uid, buildRideBookingsQuery, arg)).toEqual([trip.booking.id]);
      await assertFails(listIds('stranger', buildRideBookingsQuery, arg));
    },
  );
});

import { listAlertKeys } from '@ayari/domain/alerts/matching';
import { LIMITS } from '@ayari/domain/limits';
import { getStop } from '@ayari/domain/rides/route';
import { getStopDate } from '@ayari/domain/rides/search';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { toInstantMs } from '@ayari/domain/time/zonedTime';
import { beforeEach, describe, expect, test } from 'vitest';

import { createAlert } from '../support/alerts';
import { buildRideDraft, buildStops, offerRide, setUpRequest, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';
import { createTestServer } from '../support/testServer';

const RIDE_DATE = buildRideDraft(START_MS).date;

let server, user, driver;

beforeEach(async () => {
  server = createTestServer();
  user = await server.createUser();
  driver = await server.createUser({ display_name: 'Bisi Ade' });
});

const listAlertNotices = (uid = user.id) =>
  server.listDocuments('notices', { user_id: uid, kind: 'route_alert_matched' });

const deliverRideChange = (before, after) =>
  server.runTriggers(`rides/${after.id}`, { before, after });

async function publishRide(overrides = {}) {
  const ride = await offerRide(server, driver.id, overrides);
  await deliverRideChange(undefined, ride);
  return ride;
}

async function changeRide(rideId, applyChange) {
  const before = await server.getDocument('rides', rideId);
  await applyChange();
  await deliverRideChange(before, await server.getDocument('rides', rideId));
}

describe('createRouteAlert', () => {
  test('replaces the alert for the same cities and date', async () => {
    await createAlert(server, user.id, { from_town: TOWN_IDS.lagos });
    await createAlert(server, user.id, { from_town: TOWN_IDS.ikeja, seats: 2 });
    expect(await server.listDocuments('routeAlerts')).toMatchObject([{ seats: 2 }]);
  });

  test.each([
    [{ to_town: TOWN_IDS.sagamu }, 'search_same_city'],
    [{ date: addDaysToDate(RIDE_DATE, -4) }, 'search_date_out_of_range'],
    [{ to_town: 'unknown' }, 'invalid_input'],
  ])('refuses %o with %s', async (overrides, code) => {
    await expect(createAlert(server, user.id, overrides)).rejects.toMatchObject({ code });
  });

  test('refuses a women-only alert from a man', async () => {
    const man = await server.createUser({ gender: 'male' });
    await expect(createAlert(server, man.id, { women_only: true })).rejects.toMatchObject({
      code: 'women_only',
    });
  });

  test('refuses an alert past the limit', async () => {
    for (let index = 1; index <= LIMITS.alerts; index += 1) {
      await createAlert(server, user.id, { date: addDaysToDate(RIDE_DATE, index) });
    }
    await expect(createAlert(server, user.id)).rejects.toMatchObject({ code: 'too_many_alerts' });
  });
});

describe('the end of an alert', () => {
  const endMs = toInstantMs(addDaysToDate(RIDE_DATE, 1), '00:00', 'Africa/Lagos');

  test('removal deletes it and frees its quota', async () => {
    const alert_id = await createAlert(server, user.id);
    await server.call(user.id, 'removeRouteAlert', { alert_id });
    expect(await server.listDocuments('routeAlerts')).toEqual([]);
    expect((await server.getDocument('usage', user.id)).holdings.alerts).toEqual([]);
  });

  test('another user cannot remove it', async () => {
    const alert_id = await createAlert(server, user.id);
    await expect(server.call(driver.id, 'removeRouteAlert', { alert_id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test.each([
    [-1, 1],
    [0, 0],
  ])('a sweep %i ms after local midnight leaves %i', async (offsetMs, expectedCount) => {
    await createAlert(server, user.id);
    server.clock.setTime(endMs + offsetMs);
    await server.runSweeps();
    expect(await server.listDocuments('routeAlerts')).toHaveLength(expectedCount);
  });

  test('account deletion erases it', async () => {
    await createAlert(server, user.id);
    await server.updateDocument('users', user.id, { status: 'deleted', deleted_at: START_MS });
    expect(await server.listDocuments('routeAlerts')).toEqual([]);
  });
});

describe('notifyRouteAlerts', () => {
  test('notifies with the time and price of the alert’s own segment', async () => {
    await createAlert(server, user.id);
    const ride = await publishRide({ leg_prices: [100, 300, 200] });
    expect(await listAlertNotices()).toMatchObject([
      {
        params: { amount: 300, event_at: getStop(ride.itinerary, 1).stop_at },
        target: { type: 'ride', id: ride.id },
      },
    ]);
  });

  test('notifies once if the event arrives twice at the same time', async () => {
    await createAlert(server, user.id);
    const ride = await offerRide(server, driver.id);
    await Promise.all([deliverRideChange(undefined, ride), deliverRideChange(undefined, ride)]);
    expect(await listAlertNotices()).toHaveLength(1);
  });

  test('notifies again for a second ride', async () => {
    await createAlert(server, user.id);
    await publishRide();
    await publishRide({ time: '15:00' });
    expect(await listAlertNotices()).toHaveLength(2);
  });

  test.each([
    ['a full ride reopens', 2, 1],
    ['an open ride gains enough seats', 3, 2],
  ])('notifies when %s', async (_, seatsTotal, alertSeats) => {
    const { ride, booking } = await setUpRequest(server, { seats_total: seatsTotal });
    await createAlert(server, user.id, { seats: alertSeats });
    const input = { booking_id: booking.id, refund_amount: 0 };
    await changeRide(ride.id, () => server.call(booking.passenger_id, 'cancelBooking', input));
    expect(await listAlertNotices()).toHaveLength(1);
  });

  test('notifies a man only once the ride stops being women-only', async () => {
    const man = await server.createUser({ gender: 'male' });
    await createAlert(server, man.id);
    const ride = await publishRide({ women_only: true });
    expect(await listAlertNotices(man.id)).toEqual([]);

    const input = { ride_id: ride.id, ...buildRideDraft(START_MS) };
    await changeRide(ride.id, () => server.call(driver.id, 'editRide', input));
    expect(await listAlertNotices(man.id)).toHaveLength(1);
  });

  test('notifies a women-only alert of a women-only ride', async () => {
    await createAlert(server, user.id, { women_only: true });
    await publishRide({ women_only: true });
    expect(await listAlertNotices()).toHaveLength(1);
  });

  test('finds an alert under a key past the first 30', async () => {
    const { accra, cotonou, lagos, ibadan, sagamu, ore, beninCity } = TOWN_IDS;
    const stops = buildStops(accra, cotonou, lagos, ibadan, sagamu, ore, beninCity);
    const ride = await offerRide(server, driver.id, { stops, time: '23:00' });
    const date = getStopDate(getStop(ride.itinerary, -2));
    await createAlert(server, user.id, { from_town: ore, to_town: beninCity, date });
    await deliverRideChange(undefined, ride);
    expect(ride.search_keys.length).toBeGreaterThan(30);
    expect(await listAlertNotices()).toHaveLength(1);
  });

  test.each([
    ['the opposite direction', { from_town: TOWN_IDS.ore, to_town: TOWN_IDS.sagamu }],
    ['another date', { date: addDaysToDate(RIDE_DATE, 1) }],
    ['more seats', { seats: 4 }],
    ['women-only rides', { women_only: true }],
  ])('ignores an alert for %s', async (_, overrides) => {
    await createAlert(server, user.id, overrides);
    await publishRide();
    expect(await listAlertNotices()).toEqual([]);
  });

  test.each(['passenger', 'driver'])('ignores an alert after a block by the %s', async (role) => {
    const [blocker, blocked] = role === 'driver' ? [driver, user] : [user, driver];
    await server.call(blocker.id, 'blockUser', { user_id: blocked.id });
    await createAlert(server, user.id);
    await publishRide();
    expect(await listAlertNotices()).toEqual([]);
  });

  test('ignores the driver’s own alert', async () => {
    await createAlert(server, driver.id);
    await publishRide();
    expect(await listAlertNotices(driver.id)).toEqual([]);
  });

  test('ignores the alert of a suspended user', async () => {
    await createAlert(server, user.id);
    await server.updateDocument('users', user.id, { status: 'suspended' });
    await publishRide();
    expect(await listAlertNotices()).toEqual([]);
  });

  test('ignores a late event for a ride that has since been cancelled', async () => {
    await createAlert(server, user.id);
    const ride = await offerRide(server, driver.id);
    await server.call(driver.id, 'cancelRide', { ride_id: ride.id, scope: 'single' });
    await deliverRideChange(undefined, ride);
    expect(await listAlertNotices()).toEqual([]);
  });

  test('queries no alerts when a booking takes seats', async () => {
    const { ride } = await setUpRequest(server);
    expect(listAlertKeys(ride, await server.getDocument('rides', ride.id))).toEqual([]);
  });
});

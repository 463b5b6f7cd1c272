import type { RideDraft } from '@ayari/domain/rides/contract';
import type { Ride } from '@ayari/domain/rides/documents';
import { toRideDraft } from '@ayari/domain/rides/drafts';
import { getSearchKey } from '@ayari/domain/rides/search';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  acceptBooking,
  buildStops,
  createPassenger,
  offerRide,
  requestBooking,
  setUpAcceptedBooking,
  setUpRequest,
  setUpRide,
  TOWN_IDS,
} from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

const { lagos, ikeja, sagamu, ore, beninCity, ibadan, nairobi, mombasa } = TOWN_IDS;
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function offerAsNewDriver(overrides = {}) {
  return offerRide(server, (await server.createUser()).id, overrides);
}

async function editRide(ride: Ride, changes: Partial<RideDraft>, uid = ride.driver_id) {
  const draft = { ...toRideDraft(ride, 'KJA 482 XY'), ...changes };
  await server.call(uid, 'editRide', { ride_id: ride.id, ...draft });
  return server.getDocument('rides', ride.id);
}

async function listRidesByDeparture() {
  return (await server.listDocuments('rides')).sort((a, b) => a.depart_at - b.depart_at);
}

describe('offerRide', () => {
  test('acceptance 2: a ride A→B→C is listed for B→C and not for C→B', async () => {
    const ride = await offerAsNewDriver({ stops: buildStops(lagos, ore, beninCity) });
    expect(ride.search_keys).toContain(getSearchKey(ore, beninCity, '2027-03-04'));
    expect(ride.search_keys).not.toContain(getSearchKey(beninCity, ore, '2027-03-04'));
  });

  test('a ride at 00:30 in Nairobi is listed under the Nairobi date', async () => {
    const stops = buildStops(nairobi, mombasa);
    expect(await offerAsNewDriver({ stops, time: '00:30', currency: 'KES' })).toMatchObject({
      depart_at: Date.parse('2027-03-03T21:30:00Z'),
      search_keys: [getSearchKey(nairobi, mombasa, '2027-03-04')],
    });
  });

  test('the plate is normalized and stored only in the manifest', async () => {
    const ride = await offerAsNewDriver({ plate: ' kja  482 xy' });
    expect((await server.getDocument('rideManifests', ride.id)).plate).toBe('KJA 482 XY');
    expect(JSON.stringify(ride)).not.toMatch(/482 xy/i);
  });

  test('the ride is recorded in the usage of its driver', async () => {
    const ride = await offerAsNewDriver();
    expect(await server.getDocument('usage', ride.driver_id)).toMatchObject({
      has_used_rides: true,
      holdings: { open_rides: [ride.id], women_only: [] },
    });
  });

  test('a draft issue is refused with its code and parameters', async () => {
    await expect(offerAsNewDriver({ stops: buildStops(lagos, ikeja) })).rejects.toMatchObject({
      code: 'stop_repeated',
      params: { town: 'Lagos' },
    });
  });
});

describe('a repeating offer', () => {
  const repeat = { weekdays: [1, 4], until_date: '2027-03-15' };

  test('creates a ride on each chosen weekday', async () => {
    await offerAsNewDriver({ repeat });
    expect((await listRidesByDeparture()).map((ride) => ride.depart_at)).toEqual(
      ['04', '08', '11', '15'].map((day) => Date.parse(`2027-03-${day}T07:00:00Z`)),
    );
  });

  test.each([
    ['single', ['open', 'cancelled', 'open', 'open']],
    ['following', ['open', 'cancelled', 'cancelled', 'cancelled']],
  ] as const)('cancelling the second ride with scope %s', async (scope, expected) => {
    const { id, driver_id } = await offerAsNewDriver({ repeat });
    await server.call(driver_id, 'cancelRide', { ride_id: `${id}-1`, scope });
    expect((await listRidesByDeparture()).map((ride) => ride.status)).toEqual(expected);
  });

  test('cancelling the following rides leaves another series open', async () => {
    const { id, driver_id } = await offerAsNewDriver({ repeat });
    await offerRide(server, driver_id, { repeat, time: '17:00' });
    await server.call(driver_id, 'cancelRide', { ride_id: id, scope: 'following' });
    expect(await server.listDocuments('rides', { status: 'open' })).toHaveLength(4);
  });

  test('the ride past the limit of 100 open rides is refused', async () => {
    const { id } = await server.createUser();
    await offerRide(server, id, { repeat: { weekdays: EVERY_WEEKDAY, until_date: '2027-05-30' } });
    await offerRide(server, id, { repeat: { weekdays: EVERY_WEEKDAY, until_date: '2027-03-15' } });
    await expect(offerRide(server, id)).rejects.toThrow('too_many_rides');
    expect(await server.listDocuments('rides')).toHaveLength(100);
  });
});

describe('editRide', () => {
  test('without bookings, the route and the date can change', async () => {
    const changes = { stops: buildStops(lagos, ibadan), date: '2027-03-09' };
    expect(await editRide(await offerAsNewDriver(), changes)).toMatchObject({
      leg_seats_taken: [0],
      search_keys: [getSearchKey(lagos, ibadan, '2027-03-09')],
      due_at: Date.parse('2027-03-09T07:00:00Z'),
    });
  });

  test.each<Partial<RideDraft>>([
    { stops: buildStops(lagos, ibadan) },
    { time: '09:00' },
    { women_only: true },
    { leg_prices: [100, 200, 200] },
    { plate: 'ABC 123 DE' },
  ])('with a booking, %j is refused', async (changes) => {
    const { ride } = await setUpRequest(server);
    await expect(editRide(ride, changes)).rejects.toThrow('ride_has_bookings');
  });

  test('seats cannot go below those taken', async () => {
    const { ride } = await setUpRequest(server);
    await expect(editRide(ride, { seats_total: 1 })).rejects.toThrow('seats_below_taken');
  });

  test('an added seat reopens a full ride', async () => {
    const { ride } = await setUpRequest(server, { seats_total: 2 });
    expect(await editRide(ride, { seats_total: 3 })).toMatchObject({
      status: 'open',
      seats_free: 1,
    });
  });

  test('a new price does not apply to an earlier request', async () => {
    const { ride, booking } = await setUpRequest(server);
    await editRide(ride, { price_per_seat: 900 });
    expect(await acceptBooking(server, booking)).toMatchObject({ held_amount: 1000 });
  });

  test('a new meeting point reaches the booking and its passenger', async () => {
    const { ride, booking, passenger } = await setUpRequest(server);
    const stops = buildStops(...ride.stops).map((stop) => ({
      ...stop,
      meeting_point: 'Main gate',
    }));
    await editRide(ride, { stops });
    expect((await server.getDocument('bookings', booking.id)).meeting_point).toBe('Main gate');
    expect(server.listPushes(passenger.id)).toMatchObject([{ title: 'The meeting point changed' }]);
  });

  test('a departed ride cannot be moved to a later date', async () => {
    const ride = await offerAsNewDriver();
    server.clock.setTime(ride.depart_at);
    await expect(editRide(ride, { date: '2027-03-09' })).rejects.toThrow('invalid_state');
  });

  test('another user gets not_found', async () => {
    const { ride, passenger } = await setUpRide(server);
    await expect(editRide(ride, {}, passenger.id)).rejects.toThrow('not_found');
  });
});

describe('reportDelay', () => {
  const reportDelay = (ride: Ride) =>
    server.call(ride.driver_id, 'reportDelay', { ride_id: ride.id, delay_minutes: 30 });

  test('each accepted passenger is told the new time at their own stop', async () => {
    const stops = buildStops(lagos, sagamu, ore).map((stop, index) => ({
      ...stop,
      offset_minutes: index * 60,
    }));
    const { ride, passenger } = await setUpAcceptedBooking(server, { stops });
    const { id } = await createPassenger(server);
    await acceptBooking(server, await requestBooking(server, id, ride, { from_town_id: sagamu }));
    await reportDelay(ride);
    expect(server.listPushes(passenger.id).at(-1)?.body).toContain('Lagos on Thu 4 Mar, 08:30');
    expect(server.listPushes(id).at(-1)?.body).toContain('Sagamu on Thu 4 Mar, 09:30');
  });

  test('the same delay is announced once', async () => {
    const { ride } = await setUpAcceptedBooking(server);
    await reportDelay(ride);
    await reportDelay(ride);
    expect(await server.listDocuments('notices', { kind: 'ride_delayed' })).toHaveLength(1);
  });
});

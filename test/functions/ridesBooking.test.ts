import { LIMITS } from '@ayari/domain/limits';
import { getSearchKey } from '@ayari/domain/rides/search';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  acceptBooking,
  buildBookingInput,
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

const { lagos, ikeja, sagamu, ore, beninCity, cotonou } = TOWN_IDS;

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const blockUser = (uid: string, blockedId: string) =>
  server.db.doc(`blockLists/${uid}`).set({ blocked_ids: [blockedId] });

describe('bookRide', () => {
  test('a request reserves seats and debits nothing', async () => {
    const { ride, passenger, booking } = await setUpRequest(server);
    expect(booking).toMatchObject({ status: 'requested', amount: 1000, held_amount: 0 });
    expect(await server.getDocument('rides', ride.id)).toMatchObject({ seats_free: 1 });
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
  });

  test('the driver is notified of a request by SMS', async () => {
    const { driver } = await setUpRequest(server);
    expect(server.listSmsTexts(driver.phone)).toEqual([
      expect.stringContaining(
        'Ngozi Okafor asks for 2 seats, Lagos - Benin City, Thu 4 Mar, 08:00',
      ),
    ]);
  });

  test('a request opens the conversation with the driver', async () => {
    const { driver, passenger, ride } = await setUpRequest(server);
    expect(await server.listDocuments('conversations')).toMatchObject([
      { ride_id: ride.id, member_ids: expect.arrayContaining([driver.id, passenger.id]) },
    ]);
  });

  test('a part of a whole-ride route costs the full price and keeps its own times', async () => {
    const segment = { from_town_id: sagamu, to_town_id: ore, seats: 1 };
    const { ride, booking } = await setUpRequest(server, {}, segment);
    expect(booking).toMatchObject({
      ...segment,
      amount: 500,
      board_at: ride.itinerary[1]?.stop_at,
      arrive_at: ride.itinerary[2]?.stop_at,
    });
  });

  test('a suburb books the stop in its city', async () => {
    const { booking } = await setUpRequest(server, {}, { from_town_id: ikeja });
    expect(booking.from_town_id).toBe(lagos);
  });

  test.each([
    [lagos, false],
    [cotonou, true],
  ])('crosses_border for a segment to town %s is %s', async (to_town_id, expected) => {
    const stops = buildStops(sagamu, lagos, cotonou);
    const { booking } = await setUpRequest(server, { stops }, { to_town_id });
    expect(booking.crosses_border).toBe(expected);
  });

  test.each([
    ['not_on_route', { from_town_id: ore, to_town_id: sagamu }],
    ['not_enough_seats', { seats: 4 }],
    ['amount_changed', { amount: 400 }],
    ['amount_changed', { currency: 'XOF' }],
  ] as const)('%s precedes insufficient_funds for %o', async (code, overrides) => {
    const { ride } = await setUpRide(server);
    const { id } = await server.createUser();
    await expect(requestBooking(server, id, ride, overrides)).rejects.toMatchObject({ code });
  });

  test('insufficient_funds names the shortfall and reserves nothing', async () => {
    const { ride, passenger } = await setUpRide(server);
    await expect(requestBooking(server, passenger.id, ride, { seats: 3 })).rejects.toMatchObject({
      code: 'insufficient_funds',
      params: { amount: 500, currency: 'NGN' },
    });
    expect(await server.getDocument('rides', ride.id)).toEqual(ride);
  });

  test('a driver cannot book their own ride', async () => {
    const { ride, driver } = await setUpRide(server);
    await expect(requestBooking(server, driver.id, ride)).rejects.toThrow('own_ride');
  });

  test('a passenger has one live booking per ride', async () => {
    const { ride, passenger } = await setUpRequest(server);
    await expect(requestBooking(server, passenger.id, ride)).rejects.toThrow('already_booked');
  });

  test('a blocked passenger gets a neutral refusal', async () => {
    const { ride, driver, passenger } = await setUpRide(server);
    await blockUser(driver.id, passenger.id);
    await expect(requestBooking(server, passenger.id, ride)).rejects.toThrow('unavailable');
  });

  test('the request past the pending limit is refused', async () => {
    const { driver, passenger, ride } = await setUpRide(server);
    for (let count = 0; count < LIMITS.pendingRequests; count += 1) {
      await requestBooking(server, passenger.id, await offerRide(server, driver.id));
    }
    await expect(requestBooking(server, passenger.id, ride)).rejects.toThrow('too_many_requests');
  });

  test('instant booking accepts and debits in the same call', async () => {
    const { booking, passenger } = await setUpRequest(server, { instant_booking: true });
    expect(booking).toMatchObject({ status: 'accepted', held_amount: 1000, due_at: null });
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(0);
  });

  test('a command sent twice books and debits once', async () => {
    const { ride, passenger } = await setUpRide(server, { instant_booking: true });
    const sendCommand = () =>
      server.call(passenger.id, 'bookRide', buildBookingInput(ride), { requestId: 'repeated' });
    expect(await sendCommand()).toEqual(await sendCommand());
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(500);
  });

  test('of two passengers racing for the last seat, one gets it', async () => {
    const { ride, passenger } = await setUpRide(server, { seats_total: 1 });
    const passengers = [passenger, await createPassenger(server)];
    const outcomes = await Promise.all(
      passengers.map(({ id }) =>
        requestBooking(server, id, ride).then(
          (booking) => booking.status,
          (refusal) => refusal.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['not_enough_seats', 'requested']);
  });
});

describe('selling by leg', () => {
  const offer = { seats_total: 1, leg_prices: [100, 250, 200] };
  const firstSegment = { seats: 1, to_town_id: ore };

  test('a seat left at Ore is sold again from Ore', async () => {
    const { ride, booking } = await setUpRequest(server, offer, firstSegment);
    const { id } = await createPassenger(server);
    const secondBooking = await requestBooking(server, id, ride, { from_town_id: ore });
    expect([booking.amount, secondBooking.amount]).toEqual([350, 200]);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({ status: 'full' });
  });

  test('only segments with a free seat keep their search key', async () => {
    const { ride } = await setUpRequest(server, offer, firstSegment);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({
      status: 'open',
      search_keys: [getSearchKey(ore, beninCity, '2027-03-04')],
    });
  });

  test('a segment that overlaps a sold leg is refused', async () => {
    const { ride } = await setUpRequest(server, offer, firstSegment);
    const { id } = await createPassenger(server);
    await expect(requestBooking(server, id, ride, { from_town_id: sagamu })).rejects.toThrow(
      'not_enough_seats',
    );
  });
});

describe('respondBooking', () => {
  test('acceptance 3: accepting 2 seats at 500 empties the wallet and leaves 1 seat', async () => {
    const { ride, passenger } = await setUpAcceptedBooking(server);
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(0);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({ seats_free: 1 });
  });

  test('the trip card exists only after acceptance', async () => {
    const { booking } = await setUpRequest(server);
    expect(await server.findDocument('tripCards', booking.id)).toBeUndefined();
    await acceptBooking(server, booking);
    expect(await server.getDocument('tripCards', booking.id)).toMatchObject({
      plate: 'KJA 482 XY',
      boarding_code: expect.stringMatching(/^\d{4}$/),
    });
  });

  test('the passenger is notified of acceptance by SMS', async () => {
    const { passenger } = await setUpAcceptedBooking(server);
    expect(server.listSmsTexts(passenger.phone)).toEqual([expect.stringContaining('paid N1,000')]);
  });

  test('declining restores the ride and moves no money', async () => {
    const { driver, ride, booking } = await setUpRequest(server);
    await server.call(driver.id, 'respondBooking', { booking_id: booking.id, response: 'decline' });
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ status: 'declined' });
    expect(await server.getDocument('rides', ride.id)).toEqual(ride);
    expect(await server.listDocuments('walletTx', { ref_id: booking.id })).toEqual([]);
  });

  test('a booking cannot be accepted twice', async () => {
    const { booking } = await setUpAcceptedBooking(server);
    await expect(acceptBooking(server, booking)).rejects.toThrow('invalid_state');
  });

  test('a passenger cannot accept her own request', async () => {
    const { booking, passenger } = await setUpRequest(server);
    const input = { booking_id: booking.id, response: 'accept' } as const;
    await expect(server.call(passenger.id, 'respondBooking', input)).rejects.toThrow(
      'invalid_state',
    );
  });

  test('a stranger gets not_found', async () => {
    const { booking } = await setUpRequest(server);
    const { id } = await server.createUser();
    const input = { booking_id: booking.id, response: 'accept' } as const;
    await expect(server.call(id, 'respondBooking', input)).rejects.toThrow('not_found');
  });

  test('a block made after the request prevents acceptance', async () => {
    const { booking, driver, passenger } = await setUpRequest(server);
    await blockUser(passenger.id, driver.id);
    await expect(acceptBooking(server, booking)).rejects.toThrow('unavailable');
  });
});

describe('a passenger who spent the fare after requesting', () => {
  async function setUpUnfundedRequest() {
    const trip = await setUpRequest(server);
    const otherRide = await offerRide(server, trip.driver.id, { instant_booking: true });
    await requestBooking(server, trip.passenger.id, otherRide);
    const refusal = await acceptBooking(server, trip.booking).catch((error) => error);
    return { ...trip, refusal };
  }

  test('the refusal does not reveal her balance to the driver', async () => {
    const { refusal } = await setUpUnfundedRequest();
    expect([refusal.code, refusal.params]).toEqual(['insufficient_funds', { payer: 'passenger' }]);
  });

  test('she is notified of the shortfall once', async () => {
    const { booking, passenger } = await setUpUnfundedRequest();
    await expect(acceptBooking(server, booking)).rejects.toThrow('insufficient_funds');
    expect(await server.listDocuments('notices', { kind: 'booking_needs_funds' })).toMatchObject([
      { user_id: passenger.id, params: { amount: 500 } },
    ]);
  });

  test('the request can be accepted after she tops up', async () => {
    const { booking, passenger } = await setUpUnfundedRequest();
    await server.fundWallet(passenger.id, 500, 'NGN');
    const expected = { status: 'accepted', awaits_funds: false };
    expect(await acceptBooking(server, booking)).toMatchObject(expected);
  });
});

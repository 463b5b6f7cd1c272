import type { Booking } from '@ayari/domain/rides/documents';
import { DAY_MS } from '@ayari/domain/time/durations';
import { getAvailableAmount } from '@ayari/domain/wallet/balances';
import { beforeEach, describe, expect, test } from 'vitest';

import { runTransaction } from '../../functions/src/core/transaction';
import { resolveDispute } from '../../functions/src/rides/disputes';
import {
  acceptBooking,
  completeRide,
  createPassenger,
  offerRide,
  requestBooking,
  setUpAcceptedBooking,
  TOWN_IDS,
} from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const openDispute = ({ id, passenger_id }: Booking) =>
  server.call(passenger_id, 'openDispute', {
    booking_id: id,
    reason: 'driver_no_show',
    details: 'I waited two hours.',
  });
const confirmTrip = (booking: Booking, uid = booking.passenger_id) =>
  server.call(uid, 'confirmTrip', { booking_id: booking.id });
const decideDispute = (booking: Booking, decision: 'refund' | 'release') =>
  runTransaction(server, (tx) => resolveDispute(tx, booking.id, decision));

async function getSpendableAmount(uid: string) {
  const balance = await server.findDocument('balances', `${uid}_NGN`);
  return balance ? getAvailableAmount(balance) : 0;
}

describe('boarding codes', () => {
  async function setUpBoarding() {
    const trip = await setUpAcceptedBooking(server);
    const { boarding_code: code } = await server.getDocument('tripCards', trip.booking.id);
    const enterCode = (enteredCode: string) =>
      server.call(trip.driver.id, 'verifyBoardingCode', {
        booking_id: trip.booking.id,
        code: enteredCode,
      });
    const enterWrongCode = (index: number) =>
      enterCode(String((Number(code) + index + 1) % 10_000).padStart(4, '0'));
    async function exhaustAttempts() {
      for (const remaining of [4, 3, 2, 1, 0]) {
        const expected = { code: 'boarding_code_wrong', params: { remaining } };
        await expect(enterWrongCode(remaining)).rejects.toMatchObject(expected);
      }
    }
    return { ...trip, code, enterCode, enterWrongCode, exhaustAttempts };
  }

  test('the correct code, typed with spaces, records the boarding', async () => {
    const { booking, code, enterCode } = await setUpBoarding();
    await enterCode([...code].join(' '));
    expect((await server.getDocument('bookings', booking.id)).boarded_at).toBe(server.clock.now());
  });

  test('after five wrong codes the correct one is refused', async () => {
    const { code, enterCode, exhaustAttempts } = await setUpBoarding();
    await exhaustAttempts();
    await expect(enterCode(code)).rejects.toThrow('boarding_code_locked');
  });

  test('a wrong code sent twice costs one attempt', async () => {
    const { enterWrongCode } = await setUpBoarding();
    await expect(enterWrongCode(0)).rejects.toMatchObject({ params: { remaining: 4 } });
    await expect(enterWrongCode(0)).rejects.toMatchObject({ params: { remaining: 4 } });
  });

  test('wrong codes do not prevent payment', async () => {
    const { ride, driver, exhaustAttempts } = await setUpBoarding();
    await exhaustAttempts();
    await completeRide(server, ride);
    expect(await server.getBalanceAmount(driver.id, 'NGN')).toBe(1000);
  });
});

describe('a driver who completes at departure, before the passenger boards at Ore', () => {
  async function setUpEarlyCompletion() {
    const trip = await setUpAcceptedBooking(server, {}, { from_town_id: TOWN_IDS.ore });
    server.clock.setTime(trip.ride.depart_at);
    await server.call(trip.driver.id, 'completeRide', { ride_id: trip.ride.id });
    return trip;
  }

  test('cannot spend the fare until 24 hours after her boarding time', async () => {
    const { booking, driver, passenger } = await setUpEarlyCompletion();
    const otherRide = await offerRide(server, passenger.id, { instant_booking: true });
    server.clock.setTime(booking.board_at + DAY_MS - 1);
    await server.runSweeps();
    await expect(requestBooking(server, driver.id, otherRide)).rejects.toThrow(
      'insufficient_funds',
    );
    server.clock.advanceTime(1);
    await server.runSweeps();
    expect(await requestBooking(server, driver.id, otherRide)).toMatchObject({
      status: 'accepted',
    });
  });

  test('can spend the fare once she confirms the trip', async () => {
    const { booking, driver } = await setUpEarlyCompletion();
    await confirmTrip(booking);
    expect(await getSpendableAmount(driver.id)).toBe(1000);
  });

  test('cannot confirm the trip for her', async () => {
    const { booking, driver } = await setUpEarlyCompletion();
    await expect(confirmTrip(booking, driver.id)).rejects.toThrow('invalid_state');
  });

  test('cannot be disputed after she confirms', async () => {
    const { booking } = await setUpEarlyCompletion();
    await confirmTrip(booking);
    await expect(openDispute(booking)).rejects.toThrow('invalid_state');
  });

  test('cannot be disputed after the clearing period, even before the sweep', async () => {
    const { booking } = await setUpEarlyCompletion();
    server.clock.setTime(booking.board_at + DAY_MS);
    await expect(openDispute(booking)).rejects.toThrow('invalid_state');
  });
});

async function setUpDispute(phase = 'before') {
  const trip = await setUpAcceptedBooking(server);
  if (phase === 'after') await completeRide(server, trip.ride);
  else server.clock.setTime(trip.ride.depart_at);
  await openDispute(trip.booking);
  return trip;
}

describe.each(['before', 'after'])('a dispute opened %s completion', (phase) => {
  test('freezes the fare past every deadline', async () => {
    const { driver, passenger } = await setUpDispute(phase);
    server.clock.advanceTime(10 * DAY_MS);
    await server.runSweeps();
    expect(await getSpendableAmount(driver.id)).toBe(0);
    expect(await getSpendableAmount(passenger.id)).toBe(0);
  });

  test('is refunded in full when the driver agrees', async () => {
    const { booking, driver, passenger } = await setUpDispute(phase);
    await server.call(driver.id, 'acceptDispute', { booking_id: booking.id });
    expect(await getSpendableAmount(passenger.id)).toBe(1000);
    expect(await server.getBalanceAmount(driver.id, 'NGN')).toBe(0);
  });

  test('a refund by the moderator cancels and settles the booking', async () => {
    const { booking } = await setUpDispute(phase);
    await decideDispute(booking, 'refund');
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'cancelled',
      cancellation_reason: 'dispute',
      dispute: { status: 'refunded' },
      refunded_amount: 1000,
      is_settled: true,
    });
  });

  test('a refunded trip counts as completed for nobody', async () => {
    const { booking } = await setUpDispute(phase);
    await decideDispute(booking, 'refund');
    const profiles = await server.listDocuments('profiles');
    expect(profiles.map((profile) => profile.trips_completed)).toEqual([0, 0]);
  });

  test('a release by the moderator pays the driver', async () => {
    const { booking, driver } = await setUpDispute(phase);
    await decideDispute(booking, 'release');
    expect(await getSpendableAmount(driver.id)).toBe(1000);
  });

  test('is withdrawn when the passenger confirms the trip', async () => {
    const { booking } = await setUpDispute(phase);
    await confirmTrip(booking);
    expect(await server.listDocuments('reports')).toMatchObject([{ status: 'resolved' }]);
  });
});

describe('a dispute', () => {
  test('cannot be opened before departure', async () => {
    const { booking } = await setUpAcceptedBooking(server);
    await expect(openDispute(booking)).rejects.toThrow('invalid_state');
  });

  test('opens a report with evidence', async () => {
    const { driver } = await setUpDispute();
    expect(await server.listDocuments('reports')).toMatchObject([
      {
        category: 'dispute',
        target_user: driver.id,
        reason: 'driver_no_show: I waited two hours.',
        evidence: { car: { plate: 'KJA 482 XY' }, amount: 1000, boarding_code_verified_at: null },
      },
    ]);
  });

  test('is announced to the driver by SMS', async () => {
    const { driver } = await setUpDispute();
    expect(server.listSmsTexts(driver.phone)).toContainEqual(
      expect.stringContaining('did not come'),
    );
  });

  test('is decided once', async () => {
    const { booking } = await setUpDispute();
    await decideDispute(booking, 'release');
    await expect(decideDispute(booking, 'refund')).rejects.toThrow('invalid_state');
  });

  test('is resolved when the driver cancels the ride', async () => {
    const { ride, driver } = await setUpDispute();
    await server.call(driver.id, 'cancelRide', { ride_id: ride.id, scope: 'single' });
    expect(await server.listDocuments('reports')).toMatchObject([{ status: 'resolved' }]);
  });

  test('does not freeze the other fares of the ride', async () => {
    const { ride, booking, driver } = await setUpAcceptedBooking(server);
    const { id } = await createPassenger(server);
    await acceptBooking(server, await requestBooking(server, id, ride));
    server.clock.setTime(ride.depart_at);
    await openDispute(booking);
    await completeRide(server, ride);
    expect(await server.getBalanceAmount(driver.id, 'NGN')).toBe(500);
  });
});

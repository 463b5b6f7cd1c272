import { Refusal } from '@ayari/domain/errors';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { createLocalServer } from '../../dev/localServer';
import { runSweeps } from '../../functions/src/sweep';
import { createAuditedServer, type AuditedServer } from '../simulation/auditedServer';
import {
  approveTestRental,
  createBorrower,
  listTestCar,
  requestTestRental,
} from '../support/rentals';
import {
  acceptBooking,
  buildBookingInput,
  createPassenger,
  offerRide,
  setUpAcceptedBooking,
  setUpRequest,
} from '../support/rides';
import { AIRTIME } from '../support/wallet';

const MAX_ATTEMPT_COUNT = 10;

interface RaceSizes {
  passengerCount: number;
  /** The function instances that the passengers' calls are spread over. */
  instanceCount: number;
  /** Even. The wallet covers half of the debits. */
  debitCount: number;
  /** How often each race between two commands is run. */
  roundCount: number;
}

/** Resolves with `ok` or a refusal code, after retrying `busy` as a user would. Other errors reject. */
async function getOutcome(sendCall: () => Promise<unknown>, attempt = 1): Promise<string> {
  try {
    await sendCall();
    return 'ok';
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const isRetried = error.code === 'busy' && attempt < MAX_ATTEMPT_COUNT;
    return isRetried ? getOutcome(sendCall, attempt + 1) : error.code;
  }
}

async function countOutcomes(calls: (() => Promise<unknown>)[]): Promise<Record<string, number>> {
  const counts = {};
  for (const outcome of await Promise.all(calls.map((call) => getOutcome(call)))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function defineRaceTests({
  passengerCount,
  instanceCount,
  debitCount,
  roundCount,
}: RaceSizes): void {
  let server: AuditedServer;

  beforeEach(() => {
    server = createAuditedServer();
    return () => server.runAudit().finally(server.closeProject);
  });

  test(`${passengerCount} passengers racing for 3 seats buy exactly 3`, async () => {
    const driver = await server.createUser();
    const ride = await offerRide(server, driver.id, { seats_total: 3, instant_booking: true });
    const passengers = await Promise.all(
      Array.from({ length: passengerCount }, () => createPassenger(server)),
    );
    const instances = Array.from({ length: instanceCount }, () =>
      createLocalServer(server.db, server.store, server.clock),
    );
    const input = buildBookingInput(ride);

    const outcomes = await countOutcomes(
      passengers.map(
        ({ id }, index) =>
          () =>
            instances[index % instanceCount]!.call(id, 'bookRide', input),
      ),
    );

    expect(outcomes).toEqual({ ok: 3, not_enough_seats: passengerCount - 3 });
  });

  test(`${debitCount} debits racing on one wallet spend exactly its balance`, async () => {
    const { amount, currency } = AIRTIME;
    const { id } = await createPassenger(server, (amount * debitCount) / 2);
    const debits = Array.from({ length: debitCount / 2 }).flatMap(() => [
      () => server.call(id, 'recharge', AIRTIME),
      () => server.call(id, 'withdraw', { amount, currency }),
    ]);

    const outcomes = await countOutcomes(debits);

    expect(outcomes).toEqual({ ok: debitCount / 2, insufficient_funds: debitCount / 2 });
    expect(await server.getBalanceAmount(id, currency)).toBe(0);
  });

  describe('two commands at once', { repeats: roundCount - 1 }, () => {
    test('an acceptance against a cancellation has one winner', async () => {
      const { booking, passenger } = await setUpRequest(server);
      const input = { booking_id: booking.id, refund_amount: 0 };

      const outcomes = await Promise.all([
        getOutcome(() => acceptBooking(server, booking)),
        getOutcome(() => server.call(passenger.id, 'cancelBooking', input)),
      ]);

      expect([
        { outcomes: ['ok', 'amount_changed'], balanceAmount: 0 },
        { outcomes: ['invalid_state', 'ok'], balanceAmount: booking.amount },
      ]).toContainEqual({
        outcomes,
        balanceAmount: await server.getBalanceAmount(passenger.id, 'NGN'),
      });
    });

    test('a completion against the sweep pays the driver once', async () => {
      const { booking, driver, ride } = await setUpAcceptedBooking(server);
      // The driver's instance is one millisecond before the deadline, and the sweep's is on it.
      const deadlineMs = ride.depart_at + 48 * HOUR_MS;
      server.clock.setTime(deadlineMs - 1);
      const sweepServer = {
        ...server,
        ports: { ...server.ports, clock: { now: () => deadlineMs } },
      };

      const [outcome] = await Promise.all([
        getOutcome(() => server.call(driver.id, 'completeRide', { ride_id: ride.id })),
        runSweeps(sweepServer),
      ]);

      expect(['ok', 'invalid_state']).toContain(outcome);
      expect(await server.getBalanceAmount(driver.id, 'NGN')).toBe(booking.amount);
    });

    test('two approvals for the same dates lend the car once', async () => {
      const car = await listTestCar(server, (await server.createUser()).id);
      const requests = [
        await requestTestRental(server, (await createBorrower(server)).id, car),
        await requestTestRental(server, (await createBorrower(server)).id, car),
      ];

      const outcomes = await countOutcomes(
        requests.map((request) => () => approveTestRental(server, request)),
      );

      expect(outcomes).toEqual({ ok: 1, invalid_state: 1 });
    });
  });
}

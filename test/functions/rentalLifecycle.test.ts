import type { Rental } from '@ayari/domain/rentals/documents';
import { DAY_MS, HOUR_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { runTransaction } from '../../functions/src/core/transaction';
import { resolveOverdueRental } from '../../functions/src/rentals/overdue';
import { hasUnfinishedRentals } from '../../functions/src/rentals/unfinished';
import { uploadTestPhoto } from '../support/photos';
import {
  approveTestRental,
  BORROWER_FUNDS,
  buildDateRange,
  createBorrower,
  requestTestRental,
  setUpRental,
} from '../support/rentals';
import { START_MS } from '../support/startTime';
import { createTestServer } from '../support/testServer';

/** Midnight in Lagos after the last day of the default rental. */
const RENTAL_END_MS = Date.parse('2027-03-03T23:00:00Z');
const REFUNDED = { borrower: BORROWER_FUNDS, held: 0, owner: 0 };
const HELD = { borrower: BORROWER_FUNDS - 6000, held: 6000, owner: 0 };
const PAID = { borrower: BORROWER_FUNDS - 6000, held: 0, owner: 6000 };

let server: ReturnType<typeof createTestServer>;
beforeEach(() => {
  server = createTestServer();
});

async function getOutcome({ id, borrower_id, owner_id }: Rental) {
  const { status, held_amount } = await server.getDocument('rentals', id);
  return {
    status,
    borrower: await server.getBalanceAmount(borrower_id, 'NGN'),
    held: held_amount,
    owner: await server.getBalanceAmount(owner_id, 'NGN'),
  };
}

async function runSweepsAt(timeMs: number) {
  server.clock.setTime(timeMs);
  await server.runSweeps();
}

async function listRecipients(
  kind: 'rental_overdue_owner' | 'rental_overdue_borrower' | 'rental_car_delayed',
) {
  return (await server.listDocuments('notices', { kind })).map(({ user_id }) => user_id);
}

describe('before the handover', () => {
  test.each([
    ['after 24 hours', 5, START_MS + DAY_MS],
    ['when its start date ends', 0, Date.parse('2027-03-01T23:00:00Z')],
  ])('a request expires %s', async (_, startOffset, deadlineMs) => {
    const { rental } = await setUpRental(
      server,
      'requested',
      buildDateRange(START_MS, startOffset, 6),
    );
    await runSweepsAt(deadlineMs - 1);
    expect(await getOutcome(rental)).toMatchObject({ status: 'requested' });
    await runSweepsAt(deadlineMs);
    expect(await server.getDocument('rentals', rental.id)).toMatchObject({
      status: 'cancelled',
      closure_reason: 'expired',
    });
  });

  test('an expired request cannot be approved before the sweep has run', async () => {
    const { rental } = await setUpRental(server, 'requested', buildDateRange(START_MS, 5, 6));
    server.clock.advanceTime(DAY_MS);
    await expect(approveTestRental(server, rental)).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  test.each(['owner', 'borrower'] as const)(
    'a cancellation by the %s refunds in full and counts on their profile',
    async (role) => {
      const { rental, car } = await setUpRental(server, 'approved');
      await server.call(rental[role].id, 'cancelRental', { rental_id: rental.id });
      expect(await getOutcome(rental)).toEqual({ status: 'cancelled', ...REFUNDED });
      expect(await server.listDocuments('profiles', { trips_cancelled: 1 })).toMatchObject([
        { id: rental[role].id },
      ]);
      expect((await server.getDocument('cars', car.id)).booked_ranges).toEqual([]);
    },
  );

  test('withdrawing a request does not count on the profile', async () => {
    const { rental, borrower } = await setUpRental(server, 'requested');
    await server.call(borrower.id, 'cancelRental', { rental_id: rental.id });
    expect(await server.getDocument('profiles', borrower.id)).toMatchObject({ trips_cancelled: 0 });
  });

  test('the handover cannot be confirmed before the start date', async () => {
    await expect(
      setUpRental(server, 'active', buildDateRange(START_MS, 1, 2)),
    ).rejects.toMatchObject({ code: 'handover_too_early' });
  });

  test.each([
    ['returnRental', 'handover_unconfirmed'],
    ['confirmHandover', 'invalid_state'],
    ['claimReturn', 'invalid_state'],
  ] as const)('the owner cannot get paid through %s', async (name, code) => {
    const { owner, rental } = await setUpRental(server, 'approved');
    await expect(server.call(owner.id, name, { rental_id: rental.id })).rejects.toMatchObject({
      code,
    });
    expect(await getOutcome(rental)).toEqual({ status: 'approved', ...HELD });
  });

  test('a car that is never handed over is refunded when the end date passes', async () => {
    const { rental } = await setUpRental(server, 'approved');
    await runSweepsAt(RENTAL_END_MS);
    expect(await getOutcome(rental)).toEqual({ status: 'cancelled', ...REFUNDED });
  });

  test.each(['owner', 'borrower'] as const)(
    'suspending the %s cancels and refunds',
    async (role) => {
      const { rental } = await setUpRental(server, 'approved');
      await server.updateDocument('users', rental[role].id, { status: 'suspended' });
      expect(await getOutcome(rental)).toEqual({ status: 'cancelled', ...REFUNDED });
    },
  );

  test('a stranger gets not_found', async () => {
    const { rental } = await setUpRental(server, 'approved');
    const stranger = await server.createUser();
    await expect(
      server.call(stranger.id, 'cancelRental', { rental_id: rental.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('after the handover', () => {
  test('the return pays the owner and counts for the car and both parties', async () => {
    const { car, rental } = await setUpRental(server, 'returned');
    expect(await getOutcome(rental)).toEqual({ status: 'returned', ...PAID });
    expect(await server.getDocument('carRecords', car.id)).toMatchObject({
      earnings: { NGN: 6000 },
      paid_rental_count: 1,
    });
    expect(await server.listDocuments('profiles', { trips_completed: 1 })).toHaveLength(2);
  });

  test('a second return pays nothing more', async () => {
    const { owner, rental } = await setUpRental(server, 'returned');
    await expect(
      server.call(owner.id, 'returnRental', { rental_id: rental.id }),
    ).rejects.toMatchObject({ code: 'invalid_state' });
  });

  test.each(['cancelRental', 'returnRental'] as const)(
    'the borrower cannot call %s',
    async (name) => {
      const { borrower, rental } = await setUpRental(server, 'active');
      await expect(server.call(borrower.id, name, { rental_id: rental.id })).rejects.toMatchObject({
        code: 'invalid_state',
      });
    },
  );

  test('a return claim settles after 48 hours without an answer', async () => {
    const { borrower, rental } = await setUpRental(server, 'active');
    await server.call(borrower.id, 'claimReturn', { rental_id: rental.id });
    await runSweepsAt(START_MS + 48 * HOUR_MS - 1);
    expect(await getOutcome(rental)).toEqual({ status: 'active', ...HELD });
    await runSweepsAt(START_MS + 48 * HOUR_MS);
    expect(await getOutcome(rental)).toEqual({ status: 'returned', ...PAID });
  });

  test('a denied return claim neither settles nor can be repeated', async () => {
    const { owner, borrower, rental } = await setUpRental(server, 'active');
    const input = { rental_id: rental.id };
    await server.call(borrower.id, 'claimReturn', input);
    await server.call(owner.id, 'denyReturn', input);
    await runSweepsAt(START_MS + 10 * DAY_MS);
    expect(await getOutcome(rental)).toEqual({ status: 'active', ...HELD });
    await expect(server.call(borrower.id, 'claimReturn', input)).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  test('a suspension leaves the rental active', async () => {
    const { borrower, rental } = await setUpRental(server, 'active');
    await server.updateDocument('users', borrower.id, { status: 'suspended' });
    expect(await getOutcome(rental)).toEqual({ status: 'active', ...HELD });
  });

  test.each([
    ['active', true],
    ['returned', false],
  ] as const)('hasUnfinishedRentals for status %s is %s', async (status, expected) => {
    const { owner, borrower } = await setUpRental(server, status);
    expect(await runTransaction(server, (tx) => hasUnfinishedRentals(tx, owner.id))).toBe(expected);
    expect(await runTransaction(server, (tx) => hasUnfinishedRentals(tx, borrower.id))).toBe(
      expected,
    );
  });
});

describe('an overdue car', () => {
  async function setUpNextRequest() {
    const { car, rental } = await setUpRental(server, 'active');
    const nextBorrower = await createBorrower(server);
    server.clock.setTime(RENTAL_END_MS - HOUR_MS);
    return {
      rental,
      next: await requestTestRental(server, nextBorrower.id, car, buildDateRange(START_MS, 8, 9)),
    };
  }

  test('takes no new approvals, even before the sweep has run', async () => {
    const { next } = await setUpNextRequest();
    server.clock.setTime(RENTAL_END_MS);
    await expect(approveTestRental(server, next)).rejects.toMatchObject({ code: 'car_overdue' });
  });

  test('is announced once to both parties and the next borrower', async () => {
    const { rental, next } = await setUpNextRequest();
    await approveTestRental(server, next);
    await runSweepsAt(RENTAL_END_MS);
    await runSweepsAt(RENTAL_END_MS + HOUR_MS);
    expect(await listRecipients('rental_overdue_owner')).toEqual([rental.owner_id]);
    expect(await listRecipients('rental_overdue_borrower')).toEqual([rental.borrower_id]);
    expect(await listRecipients('rental_car_delayed')).toEqual([next.borrower_id]);
  });

  test('is reported after 48 hours', async () => {
    const { borrower } = await setUpRental(server, 'active');
    await runSweepsAt(RENTAL_END_MS + 48 * HOUR_MS - 1);
    expect(await server.listDocuments('reports')).toEqual([]);
    await runSweepsAt(RENTAL_END_MS + 48 * HOUR_MS);
    expect(await server.listDocuments('reports')).toMatchObject([
      { category: 'overdue_rental', target_user: borrower.id },
    ]);
  });

  test.each([
    ['refund', { status: 'cancelled', ...REFUNDED }],
    ['release', { status: 'returned', ...PAID }],
  ] as const)('is settled by a moderator with %s', async (decision, expected) => {
    const { rental } = await setUpRental(server, 'active');
    await runSweepsAt(RENTAL_END_MS + 48 * HOUR_MS);
    await runTransaction(server, (tx) => resolveOverdueRental(tx, rental.id, decision));
    expect(await getOutcome(rental)).toEqual(expected);
    expect(await server.listDocuments('reports')).toMatchObject([{ status: 'resolved' }]);
  });

  test('is the only kind whose rent a moderator can release', async () => {
    const { rental } = await setUpRental(server, 'approved');
    await expect(
      runTransaction(server, (tx) => resolveOverdueRental(tx, rental.id, 'release')),
    ).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('a condition record', () => {
  async function recordCondition(uid: string, rental: Rental, stage: 'handover' | 'return') {
    const url = await uploadTestPhoto(server, uid);
    const photo_urls = { front: url, back: url, left: url, right: url };
    await server.call(uid, 'recordCondition', {
      rental_id: rental.id,
      stage,
      condition: { photo_urls, fuel_level: 'half', odometer_km: 100 },
    });
  }

  test('cannot be rewritten by its author', async () => {
    const { owner, rental } = await setUpRental(server, 'approved');
    await recordCondition(owner.id, rental, 'handover');
    await expect(recordCondition(owner.id, rental, 'handover')).rejects.toMatchObject({
      code: 'already_recorded',
    });
  });

  test('is kept beside that of the other party', async () => {
    const { owner, borrower, rental } = await setUpRental(server, 'returned');
    await recordCondition(borrower.id, rental, 'return');
    await recordCondition(owner.id, rental, 'return');
    const { condition_records } = await server.getDocument('rentals', rental.id);
    expect(condition_records).toMatchObject([{ author: 'borrower' }, { author: 'owner' }]);
  });

  test('of the handover is refused two hours after the handover', async () => {
    const { borrower, rental } = await setUpRental(server, 'active');
    server.clock.advanceTime(2 * HOUR_MS);
    await expect(recordCondition(borrower.id, rental, 'handover')).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  test('protects its photos from the sweep', async () => {
    const { borrower, rental } = await setUpRental(server, 'active');
    await recordCondition(borrower.id, rental, 'handover');
    await runSweepsAt(START_MS + 8 * DAY_MS);
    expect(await server.listDocuments('photos')).toHaveLength(1);
  });
});

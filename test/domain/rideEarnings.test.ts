import { sumEarnings } from '@ayari/domain/rides/earnings';
import { expect, test } from 'vitest';

import { buildBooking } from '../support/rideDocuments';

const sumBooking = (overrides) => sumEarnings([buildBooking({ held_amount: 0, ...overrides })]);
const dispute = { reason: 'driver_no_show', status: 'open', opened_at: 0 };

test.each([
  ['held', { held_amount: 1000 }],
  ['frozen', { status: 'completed', clearing_amount: 1000, dispute }],
  ['clearing', { status: 'completed', clearing_amount: 1000 }],
  ['available', { status: 'completed' }],
])('a fare is counted as %s', (stage, overrides) => {
  expect(sumBooking(overrides)).toMatchObject({ [stage]: 1000, total: 1000 });
});

test('an unanswered request earns nothing', () => {
  expect(sumBooking({ status: 'requested' }).total).toBe(0);
});

test('a late cancellation earns the half that was not refunded', () => {
  expect(sumBooking({ status: 'cancelled', refunded_amount: 500, held_amount: 500 }).total).toBe(
    500,
  );
});

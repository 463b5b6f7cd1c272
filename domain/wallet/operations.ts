import { LIMITS } from '../limits';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import type { AnyOperation, OperationCollection, WalletTx } from './documents';

export const OPERATION_COLLECTIONS = {
  topup: 'topUps',
  airtime: 'recharges',
  electricity: 'recharges',
  withdrawal: 'withdrawals',
} as const satisfies Record<AnyOperation['kind'], OperationCollection>;

export const OPERATION_COLLECTION_NAMES = [...new Set(Object.values(OPERATION_COLLECTIONS))];

/** Locates the operation behind `row`. Returns `null` if no provider took part. */
export function findOperationKey({ subject: { kind }, ref_id }: WalletTx) {
  if (kind === 'booking' || kind === 'rental' || kind === 'forfeit') return null;
  return { collection: OPERATION_COLLECTIONS[kind], id: ref_id };
}

/** An operation older than this is never submitted to its provider. */
export const SUBMISSION_WINDOW_MS = MINUTE_MS;

/**
 * From this age, a provider's "no such reference" is a definite failure. It far exceeds
 * SUBMISSION_WINDOW_MS, so that no submission can still be in flight.
 */
export const UNKNOWN_REFERENCE_TIMEOUT_MS = 15 * MINUTE_MS;

/** A result is checked again after this delay: the webhook of a reversal or a late payment can be lost. */
export const FINAL_CHECK_DELAY_MS = DAY_MS;

const MIN_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const MAX_CHECK_INTERVAL_MS = 6 * HOUR_MS;

/** Exponential back-off: the interval is half the age. One check falls on the report deadline. */
export function getNextCheckMs(createdAtMs: number, nowMs: number): number {
  const halfAgeMs = Math.floor((nowMs - createdAtMs) / 2);
  const nextMs =
    nowMs + Math.min(Math.max(halfAgeMs, MIN_CHECK_INTERVAL_MS), MAX_CHECK_INTERVAL_MS);
  const reportMs = createdAtMs + LIMITS.pendingPaymentReportMs;
  return nowMs < reportMs ? Math.min(nextMs, reportMs) : nextMs;
}

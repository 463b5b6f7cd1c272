import type { Failure } from '@ayari/domain/errors';

const TRANSIENT_CODES: readonly Failure['code'][] = [
  'offline',
  'outcome_unknown',
  'busy',
  'sms_failed',
  'provider_unavailable',
];

/** True if sending the same request again can succeed. */
export function isTransientFailure(failure: Failure | null): boolean {
  return failure !== null && TRANSIENT_CODES.includes(failure.code);
}

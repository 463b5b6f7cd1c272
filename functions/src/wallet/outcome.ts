import { fromDecimalAmount } from '@ayari/domain/money/decimalAmount';
import type { AnyOperation, NextStep } from '@ayari/domain/wallet/documents';
import { UNKNOWN_REFERENCE_TIMEOUT_MS } from '@ayari/domain/wallet/operations';
import type { ProviderStatus } from './providers';

/** What a provider's status means for a stored operation. */
export type Outcome =
  | { type: 'unchanged'; nextStep?: NextStep }
  | { type: 'succeeded'; amount: number; tokens: string[] }
  | { type: 'failed' }
  | { type: 'reversed' }
  /** The status cannot be applied safely, so a moderator must decide. */
  | { type: 'conflict'; reason: string };

type SuccessStatus = Extract<ProviderStatus, { state: 'succeeded' }>;

const UNCHANGED: Outcome = { type: 'unchanged' };

function getSuccessOutcome(operation: AnyOperation, status: SuccessStatus): Outcome {
  const amount = fromDecimalAmount(status.amount, operation.currency);
  if (status.currency !== operation.currency || amount === null || amount <= 0) {
    const reason = `The provider confirmed ${status.amount} ${status.currency}, which cannot be posted to a ${operation.currency} balance.`;
    return { type: 'conflict', reason };
  }
  const tokens = status.tokens?.filter((token) => token.trim() !== '') ?? [];
  // Electricity is not delivered until its token has arrived.
  if (operation.kind === 'electricity' && tokens.length === 0) return UNCHANGED;
  return { type: 'succeeded', amount, tokens };
}

function getPendingOutcome(
  operation: AnyOperation,
  status: ProviderStatus,
  nowMs: number,
): Outcome {
  switch (status.state) {
    case 'succeeded':
      return getSuccessOutcome(operation, status);
    case 'failed':
    case 'reversed':
      return { type: status.state };
    case 'not_found':
      return nowMs - operation.created_at >= UNKNOWN_REFERENCE_TIMEOUT_MS
        ? { type: 'failed' }
        : UNCHANGED;
    case 'pending':
      return { type: 'unchanged', nextStep: status.nextStep };
  }
}

/** `status` is `undefined` after a timeout or an error, which never changes an operation. */
export function getOutcome(
  operation: AnyOperation,
  status: ProviderStatus | undefined,
  nowMs: number,
): Outcome {
  if (!status || operation.reversed_at !== null) return UNCHANGED;
  switch (operation.status) {
    case 'pending':
      return getPendingOutcome(operation, status, nowMs);
    case 'succeeded':
      return status.state === 'reversed' ? { type: 'reversed' } : UNCHANGED;
    case 'failed':
      if (status.state !== 'succeeded') return UNCHANGED;
      // A payer can retry a declined card on the same checkout page.
      if (operation.kind === 'topup') return getSuccessOutcome(operation, status);
      return {
        type: 'conflict',
        reason: 'The provider delivered an operation that was already refunded.',
      };
  }
}

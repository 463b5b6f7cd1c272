import type { Operation, PaymentStatus, WalletTx } from './documents';

/** The outcome of what a row paid for, which a debit's own `status` does not record. */
export type RowState = PaymentStatus | 'reversed';

function isProviderDebit(row: WalletTx): boolean {
  return row.type === 'recharge' || row.type === 'withdrawal';
}

export function getOperationState(operation: Operation): RowState {
  return operation.status === 'succeeded' && operation.reversed_at !== null
    ? 'reversed'
    : operation.status;
}

/**
 * Derives the state without reading the row's operation. `rows` is the history from its newest row
 * down to at least `row`, so it includes any refund or reversal of `row`.
 */
export function getHistoryState(
  row: WalletTx,
  rows: WalletTx[],
  pendingDebits: Operation[],
): RowState {
  if (row.status !== 'succeeded') return row.status;
  const netAmount = rows
    .filter((other) => other.ref_id === row.ref_id && other.status === 'succeeded')
    .reduce((total, other) => total + other.amount, 0);
  const isUndone = netAmount === 0;
  if (row.type === 'topup') return isUndone ? 'reversed' : 'succeeded';
  if (!isProviderDebit(row)) return 'succeeded';
  if (isUndone) return 'failed';
  return pendingDebits.some(({ id }) => id === row.ref_id) ? 'pending' : 'succeeded';
}

export function getReceiptState(row: WalletTx, operation: Operation): RowState {
  if (operation.wallet_tx_id !== row.id) return row.status;
  const state = getOperationState(operation);
  // A reversed debit was refunded, so for its payer it failed.
  return state === 'reversed' && isProviderDebit(row) ? 'failed' : state;
}

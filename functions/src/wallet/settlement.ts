import { LIMITS } from '@ayari/domain/limits';
import type { ReportCategory } from '@ayari/domain/moderation/documents';
import type { NoticeKind } from '@ayari/domain/notices/kinds';
import { getAvailableAmount } from '@ayari/domain/wallet/balances';
import type { AnyOperation, OperationCollection } from '@ayari/domain/wallet/documents';
import {
  getNextCheckMs,
  OPERATION_COLLECTIONS,
  FINAL_CHECK_DELAY_MS,
} from '@ayari/domain/wallet/operations';
import { sendNotice } from '../core/notices';
import { openReport, resolveReport } from '../core/reports';
import type { Server } from '../core/server';
import { runTransaction, type Transaction } from '../core/transaction';
import {
  confirmPendingCredit,
  creditWallet,
  debitReversal,
  failPendingCredit,
  getBalance,
} from '../ledger';
import { getOutcome, type Outcome } from './outcome';
import type { ProviderStatus } from './providers';

function getReportId(operation: AnyOperation, category: ReportCategory): string {
  return `${category}_${operation.id}`;
}

function reportOperation(
  tx: Transaction,
  operation: AnyOperation,
  category: ReportCategory,
  reason: string,
  id = getReportId(operation, category),
) {
  const { kind, reference, amount, currency } = operation;
  return openReport(tx, {
    id,
    category,
    reporter_id: null,
    target_user: operation.user_id,
    reason,
    context_path: `${OPERATION_COLLECTIONS[kind]}/${operation.id}`,
    evidence: { kind, reference, amount, currency },
  });
}

/** A further ledger entry about the same subject as the operation's own row. */
async function buildEntry(tx: Transaction, operation: AnyOperation, amount: number) {
  const { user_id, currency, ref_id, subject } = await tx.get('walletTx', operation.wallet_tx_id);
  return { user_id, currency, ref_id, subject, amount };
}

async function refundDebit(tx: Transaction, operation: AnyOperation, amount: number) {
  await creditWallet(tx, { ...(await buildEntry(tx, operation, amount)), type: 'refund' });
}

/** Returns the id of the row that records the success. */
async function postSuccess(tx: Transaction, operation: AnyOperation, amount: number) {
  if (amount !== operation.amount) {
    const reason = `The provider confirmed ${amount} minor units for an order of ${operation.amount}.`;
    await reportOperation(tx, operation, 'payment_mismatch', reason);
  }
  if (operation.kind === 'topup' && operation.status === 'failed') {
    // A settled row never changes, so a late success is a new row.
    const entry = await buildEntry(tx, operation, amount);
    return (await creditWallet(tx, { ...entry, type: 'topup' })).id;
  }
  if (operation.kind === 'topup') await confirmPendingCredit(tx, operation.wallet_tx_id, amount);
  else if (amount < operation.amount) await refundDebit(tx, operation, operation.amount - amount);
  return operation.wallet_tx_id;
}

async function postFailure(tx: Transaction, operation: AnyOperation) {
  if (operation.kind === 'topup') await failPendingCredit(tx, operation.wallet_tx_id);
  else await refundDebit(tx, operation, operation.amount);
}

async function postReversal(tx: Transaction, operation: AnyOperation) {
  const amount = operation.confirmed_amount ?? operation.amount;
  if (operation.kind !== 'topup') {
    await refundDebit(tx, operation, Math.min(amount, operation.amount));
    return;
  }
  await debitReversal(tx, await buildEntry(tx, operation, amount));
  if (getAvailableAmount(await getBalance(tx, operation.user_id, operation.currency)) < 0) {
    await reportOperation(tx, operation, 'negative_balance', 'A reversed top-up left a debt.');
  }
}

async function applyOutcome(
  tx: Transaction,
  operation: AnyOperation,
  outcome: Outcome,
): Promise<AnyOperation> {
  switch (outcome.type) {
    case 'succeeded': {
      const rowId = await postSuccess(tx, operation, outcome.amount);
      const success = {
        status: 'succeeded',
        confirmed_amount: outcome.amount,
        wallet_tx_id: rowId,
      } as const;
      return operation.kind === 'electricity'
        ? { ...operation, ...success, token: outcome.tokens.join('\n') }
        : { ...operation, ...success };
    }
    case 'failed':
      await postFailure(tx, operation);
      return { ...operation, status: 'failed' };
    case 'reversed':
      if (operation.status === 'succeeded') {
        await postReversal(tx, operation);
        return { ...operation, reversed_at: tx.nowMs };
      }
      await postFailure(tx, operation);
      return { ...operation, status: 'failed', reversed_at: tx.nowMs };
    case 'conflict':
      await reportOperation(tx, operation, 'payment_mismatch', outcome.reason);
      return operation;
    case 'unchanged':
      return operation.kind === 'topup' && outcome.nextStep
        ? { ...operation, next_step: outcome.nextStep }
        : operation;
  }
}

function getDueMs(
  operation: AnyOperation,
  { hasChanged, hasStatus }: { hasChanged: boolean; hasStatus: boolean },
  nowMs: number,
): number | null {
  if (operation.status === 'pending') return getNextCheckMs(operation.created_at, nowMs);
  if (operation.reversed_at !== null) return null;
  if (hasChanged) return nowMs + FINAL_CHECK_DELAY_MS;
  // A repeated webhook must not cancel the final check.
  if (operation.due_at !== null && operation.due_at > nowMs) return operation.due_at;
  return hasStatus ? null : getNextCheckMs(operation.created_at, nowMs);
}

/** Nobody can spend or repay the balance of a deleted account, so a moderator must resolve it. */
async function reportDeletedAccount(tx: Transaction, operation: AnyOperation) {
  if (!(await tx.find('users', operation.user_id))?.deleted_at) return;
  const reason = 'The provider changed its result after the account was deleted.';
  await reportOperation(
    tx,
    operation,
    'payment_mismatch',
    reason,
    `deleted_account_${operation.id}`,
  );
}

async function updatePendingReport(tx: Transaction, operation: AnyOperation) {
  if (tx.nowMs - operation.created_at < LIMITS.pendingPaymentReportMs) return;
  if (operation.status === 'pending') {
    await reportOperation(
      tx,
      operation,
      'payment_pending',
      'The provider has given no final status.',
    );
  } else {
    await resolveReport(tx, getReportId(operation, 'payment_pending'));
  }
}

function getNoticeKind({ kind, status, reversed_at }: AnyOperation): NoticeKind {
  if (status === 'succeeded' && reversed_at === null) return `${kind}_succeeded`;
  if (kind !== 'topup') return 'debit_refunded';
  return status === 'failed' ? 'topup_failed' : 'topup_reversed';
}

function notifyUser(tx: Transaction, operation: AnyOperation) {
  const params = {
    amount: operation.confirmed_amount ?? operation.amount,
    currency: operation.currency,
  };
  return sendNotice(tx, operation.user_id, {
    kind: getNoticeKind(operation),
    params: operation.kind === 'topup' ? params : { ...params, subject: operation.target },
    target: { type: 'receipt', id: operation.wallet_tx_id },
  });
}

/**
 * The only path by which a top-up, a recharge or a withdrawal changes. It re-reads the operation in
 * a transaction, so concurrent and repeated statuses post to the ledger once.
 */
export function settleOperation(
  server: Server,
  collection: OperationCollection,
  id: string,
  status: ProviderStatus | undefined,
  { sendsNotice }: { sendsNotice: boolean },
): Promise<void> {
  return runTransaction(server, async (tx) => {
    const before = await tx.get(collection, id);
    const outcome = getOutcome(before, status, tx.nowMs);
    const after = await applyOutcome(tx, before, outcome);
    const hasChanged = after.status !== before.status || after.reversed_at !== before.reversed_at;
    const dueMs = getDueMs(after, { hasChanged, hasStatus: status !== undefined }, tx.nowMs);
    tx.set(collection, { ...after, due_at: dueMs });
    if (before.status === 'pending') await updatePendingReport(tx, after);
    else if (hasChanged) await reportDeletedAccount(tx, after);
    if (hasChanged && sendsNotice) await notifyUser(tx, after);
  });
}

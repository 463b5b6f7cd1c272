import type { User } from '@ayari/domain/accounts/documents';
import { toDecimalAmount } from '@ayari/domain/money/decimalAmount';
import type {
  AnyOperation,
  Operation,
  OperationCollection,
  WalletTx,
} from '@ayari/domain/wallet/documents';
import {
  getNextCheckMs,
  OPERATION_COLLECTIONS,
  SUBMISSION_WINDOW_MS,
} from '@ayari/domain/wallet/operations';
import { getCollection } from '../core/collections';
import { requirePort, type Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { callProvider } from './callProvider';
import type { Customer, Order, Provider, ProviderStatus } from './providers';
import { settleOperation } from './settlement';

export function toCustomer(user: User): Customer {
  return {
    id: user.id,
    name: user.display_name,
    phone: user.verified_phone,
    country: user.country,
  };
}

/** The common fields of the pending operation that `row` opens. */
export function buildOperation(tx: Transaction, row: WalletTx, provider: Provider): Operation {
  return {
    id: row.ref_id,
    user_id: row.user_id,
    amount: Math.abs(row.amount),
    currency: row.currency,
    status: 'pending',
    reference: provider.createReference(),
    wallet_tx_id: row.id,
    confirmed_amount: null,
    created_at: tx.nowMs,
    reversed_at: null,
    due_at: getNextCheckMs(tx.nowMs, tx.nowMs),
  };
}

/**
 * Stores `operation`, and calls `submitOrder` after the commit. Nothing else submits an order:
 * replays, webhooks and sweeps only request its status, so a provider acts at most once.
 */
export function startOperation(
  tx: Transaction,
  operation: AnyOperation,
  submitOrder: (order: Order) => Promise<ProviderStatus>,
) {
  const { server } = tx;
  const { id, reference, amount, currency } = operation;
  const collection = OPERATION_COLLECTIONS[operation.kind];
  tx.set(collection, operation);
  tx.afterCommit(async () => {
    // A stalled instance can resume after the sweep has refunded the operation.
    if (server.ports.clock.now() > operation.created_at + SUBMISSION_WINDOW_MS) return;
    const order = { reference, amount: toDecimalAmount(amount, currency), currency };
    const status = await callProvider(() => submitOrder(order));
    // The user is still waiting on this call, so its result needs no notice.
    await settleOperation(server, collection, id, status, { sendsNotice: false });
  });
  return { operation_id: id, wallet_tx_id: operation.wallet_tx_id };
}

function fetchStatus(server: Server, collection: OperationCollection, reference: string) {
  switch (collection) {
    case 'topUps':
      return requirePort(server, 'paymentGateway').getChargeStatus(reference);
    case 'withdrawals':
      return requirePort(server, 'paymentGateway').getPayoutStatus(reference);
    case 'recharges':
      return requirePort(server, 'rechargeProvider').getRechargeStatus(reference);
  }
}

/** Requests the operation's status from its provider, and settles it accordingly. */
export async function checkOperation(
  server: Server,
  collection: OperationCollection,
  id: string,
): Promise<void> {
  const operation = (await getCollection(server.db, collection).doc(id).get()).data();
  if (!operation) return;
  const status = await callProvider(() => fetchStatus(server, collection, operation.reference));
  await settleOperation(server, collection, id, status, { sendsNotice: true });
}

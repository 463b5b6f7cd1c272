import { OPERATION_COLLECTION_NAMES } from '@ayari/domain/wallet/operations';
import { getCollection } from '../core/collections';
import type { Transaction } from '../core/transaction';

export function hasPendingPayments(tx: Transaction, uid: string): Promise<boolean> {
  return tx.hasMatch(
    OPERATION_COLLECTION_NAMES.map((name) =>
      getCollection(tx.server.db, name)
        .where('user_id', '==', uid)
        .where('status', '==', 'pending'),
    ),
  );
}

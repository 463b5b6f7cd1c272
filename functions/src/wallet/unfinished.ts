import { OPERATION_COLLECTION_NAMES } from '@ayari/domain/wallet/operations';
import { getCollection } from '../core/collections';
import type { Server } from '../core/server';

export async function hasPendingPayments({ db }: Server, uid: string): Promise<boolean> {
  const snapshots = await Promise.all(
    OPERATION_COLLECTION_NAMES.map((name) =>
      getCollection(db, name)
        .where('user_id', '==', uid)
        .where('status', '==', 'pending')
        .limit(1)
        .get(),
    ),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}

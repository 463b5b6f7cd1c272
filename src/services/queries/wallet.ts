import { CURRENCIES } from '@ayari/domain/money/currencies';
import type { RechargeKind } from '@ayari/domain/wallet/documents';
import { orderBy, query, where, type Firestore } from 'firebase/firestore';
import { getCollection } from './references';

/** One page holds every balance that a user can have. */
export const BALANCE_PAGE_SIZE = CURRENCIES.length;
export const HISTORY_PAGE_SIZE = 10;

export function buildBalancesQuery(db: Firestore, uid: string) {
  return query(getCollection(db, 'balances'), where('user_id', '==', uid));
}

export function buildHistoryQuery(db: Firestore, uid: string) {
  return query(
    getCollection(db, 'walletTx'),
    where('user_id', '==', uid),
    orderBy('created_at', 'desc'),
  );
}

export function buildRechargesQuery(
  db: Firestore,
  { uid, kind }: { uid: string; kind: RechargeKind },
) {
  return query(
    getCollection(db, 'recharges'),
    where('user_id', '==', uid),
    where('kind', '==', kind),
    orderBy('created_at', 'desc'),
  );
}

export function buildPendingDebitsQuery(
  db: Firestore,
  { uid, collection }: { uid: string; collection: 'recharges' | 'withdrawals' },
) {
  return query(
    getCollection(db, collection),
    where('user_id', '==', uid),
    where('status', '==', 'pending'),
    orderBy('created_at', 'desc'),
  );
}

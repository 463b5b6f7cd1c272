import type { OperationCollection } from '@ayari/domain/wallet/documents';
import { createReferenceBuilder } from '../../services/queries/references';
import {
  BALANCE_PAGE_SIZE,
  buildBalancesQuery,
  buildHistoryQuery,
  buildPendingDebitsQuery,
  buildRechargesQuery,
  HISTORY_PAGE_SIZE,
} from '../../services/queries/wallet';
import {
  defineCallResource,
  defineLiveDocument,
  defineLiveList,
  defineLiveReference,
} from './resources';

const SAVED_RECEIPT_COUNT = 20;
const SAVED_TOKEN_COUNT = 3;

export const balancesResource = defineLiveList('balances', buildBalancesQuery, {
  savedCount: 1,
  pageSize: BALANCE_PAGE_SIZE,
});

export const historyResource = defineLiveList('walletHistory', buildHistoryQuery, {
  savedCount: 1,
  pageSize: HISTORY_PAGE_SIZE,
});

export const rechargesResource = defineLiveList('recharges', buildRechargesQuery, {
  savedCount: 2,
  pageSize: HISTORY_PAGE_SIZE,
});

export const latestTokensResource = defineLiveList('latestTokens', buildRechargesQuery, {
  savedCount: 1,
  pageSize: SAVED_TOKEN_COUNT,
});

export const pendingDebitsResource = defineLiveList('pendingDebits', buildPendingDebitsQuery, {
  savedCount: 2,
});

export const walletTxResource = defineLiveDocument('walletTx', { savedCount: SAVED_RECEIPT_COUNT });

export const operationResource = defineLiveReference(
  'walletOperation',
  (db, { collection, id }: { collection: OperationCollection; id: string }) =>
    createReferenceBuilder(collection)(db, id),
  { savedCount: SAVED_RECEIPT_COUNT },
);

export const productsResource = defineCallResource('listRechargeProducts', { savedCount: 2 });

import type { AnyOperation, WalletTx } from '@ayari/domain/wallet/documents';
import { getReceiptState, type RowState } from '@ayari/domain/wallet/history';
import { findOperationKey } from '@ayari/domain/wallet/operations';
import { operationResource, walletTxResource } from '../../redux/api/wallet';
import type { Loadable } from '../../types/loadable';
import { useResource } from '../useResource';
import { useWallet } from './useWallet';

export interface Receipt {
  row: WalletTx;
  state: RowState;
  operation: AnyOperation | null;
}

/** Offline, a saved list can hold a document that was never opened, or a later copy of it. */
function selectLatestCopy<Item extends { id: string }>(
  document: Loadable<Item | null>,
  list: Loadable<NoInfer<Item>[]>,
  id: string | undefined,
): Loadable<Item | null> {
  const item = list.data?.find((candidate) => candidate.id === id);
  const isListLater = (list.syncedAtMs ?? 0) >= (document.syncedAtMs ?? 0);
  return item && document.isStale && isListLater ? { ...list, data: item } : document;
}

export function useReceipt(walletTxId: string): Loadable<Receipt> {
  const { history, electricity, getRowState } = useWallet();
  const rowCopy = selectLatestCopy(useResource(walletTxResource, walletTxId), history, walletTxId);
  const row = rowCopy.data;
  const operationKey = row ? findOperationKey(row) : null;
  const operationCopy = selectLatestCopy(
    useResource(operationResource, operationKey),
    electricity,
    row?.ref_id,
  );
  const operation = operationCopy.data ?? null;

  if (!row) return { ...rowCopy, data: undefined };
  if (!operationKey) return { ...rowCopy, data: { row, operation, state: row.status } };
  if (operationCopy.isStale && history.data?.some(({ id }) => id === row.id)) {
    const failure = operation ? null : operationCopy.failure;
    return {
      ...rowCopy,
      failure,
      retry: operationCopy.retry,
      data: { row, operation, state: getRowState(row) },
    };
  }
  return {
    ...operationCopy,
    data: operation ? { row, operation, state: getReceiptState(row, operation) } : undefined,
  };
}

import type { WalletTx } from '@ayari/domain/wallet/documents';
import { getHistoryState } from '@ayari/domain/wallet/history';
import {
  historyResource,
  latestTokensResource,
  pendingDebitsResource,
} from '../../redux/api/wallet';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';
import { useBalances } from './useBalances';

/** Everything that the wallet shows offline. `useWalletPrefetch` keeps the copies current. */
export function useWallet() {
  const uid = useCurrentUser().id;
  const balances = useBalances();
  const history = useResource(historyResource, uid);
  const electricity = useResource(latestTokensResource, { uid, kind: 'electricity' });
  const pendingRecharges = useResource(pendingDebitsResource, { uid, collection: 'recharges' });
  const pendingWithdrawals = useResource(pendingDebitsResource, { uid, collection: 'withdrawals' });
  const pendingDebits = [...(pendingRecharges.data ?? []), ...(pendingWithdrawals.data ?? [])];

  // Without both lists a pending debit would look delivered, so the history waits for them.
  const missingList = [history, pendingRecharges, pendingWithdrawals].find(({ data }) => !data);

  return {
    balances,
    history: missingList ? { ...missingList, data: undefined } : history,
    electricity,
    getRowState: (row: WalletTx) => getHistoryState(row, history.data ?? [], pendingDebits),
  };
}

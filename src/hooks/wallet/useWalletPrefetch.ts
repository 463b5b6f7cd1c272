import type { PaymentStatus } from '@ayari/domain/wallet/documents';
import {
  balancesResource,
  historyResource,
  latestTokensResource,
  pendingDebitsResource,
} from '../../redux/api/wallet';
import { useCurrentUser } from '../useCurrentUser';
import { usePrefetch } from '../usePrefetch';
import { useResource } from '../useResource';

function hasPendingPayment(payments: { status: PaymentStatus }[]): boolean {
  return payments.some(({ status }) => status === 'pending');
}

/** Keeps the lists of `useWallet` on the phone. Every movement of money changes a balance. */
export function useWalletPrefetch(): void {
  const uid = useCurrentUser().id;
  const balances = useResource(balancesResource, uid).data ?? [];
  const options = {
    version: balances.map((balance) => balance.updated_at).join(),
    isPending: hasPendingPayment,
  };
  usePrefetch(historyResource, uid, options);
  usePrefetch(latestTokensResource, { uid, kind: 'electricity' }, options);
  usePrefetch(pendingDebitsResource, { uid, collection: 'recharges' }, options);
  usePrefetch(pendingDebitsResource, { uid, collection: 'withdrawals' }, options);
}

import { getCountryCurrency } from '@ayari/domain/money/currencies';
import { orderBalances } from '@ayari/domain/wallet/balances';
import { balancesResource } from '../../redux/api/wallet';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

/** The user's balances, with the home currency first. */
export function useBalances() {
  const user = useCurrentUser();
  const stored = useResource(balancesResource, user.id);
  const homeCurrency = getCountryCurrency(user.country);
  return {
    ...stored,
    homeCurrency,
    data: stored.data && orderBalances(stored.data, user.id, homeCurrency),
  };
}

import type { Currency } from '@ayari/domain/money/currencies';
import { getAvailableAmount } from '@ayari/domain/wallet/balances';
import { useBalances } from './useBalances';

/** What the user can spend in `currency`, or `undefined` until the balances are known. */
export function useAvailableAmount(currency: Currency): number | undefined {
  const balances = useBalances().data;
  if (!balances) return undefined;
  const balance = balances.find((candidate) => candidate.currency === currency);
  return balance ? getAvailableAmount(balance) : 0;
}

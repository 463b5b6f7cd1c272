import type { Currency } from '../money/currencies';
import type { Balance } from './documents';

export function getBalanceId(userId: string, currency: Currency): string {
  return `${userId}_${currency}`;
}

export function splitBalanceId(id: string): { userId: string; currency: string } {
  const separatorIndex = id.lastIndexOf('_');
  return { userId: id.slice(0, separatorIndex), currency: id.slice(separatorIndex + 1) };
}

export function createEmptyBalance(userId: string, currency: Currency): Balance {
  const id = getBalanceId(userId, currency);
  return { id, user_id: userId, currency, amount: 0, clearing_amount: 0, updated_at: 0 };
}

/** What can be spent or withdrawn. It is negative while a reversal has left a debt. */
export function getAvailableAmount(balance: Pick<Balance, 'amount' | 'clearing_amount'>): number {
  return balance.amount - balance.clearing_amount;
}

/** The home currency's balance, even if it was never used, followed by the other stored ones. */
export function orderBalances(
  stored: Balance[],
  userId: string,
  homeCurrency: Currency,
): [Balance, ...Balance[]] {
  const home = stored.find(({ currency }) => currency === homeCurrency);
  return [
    home ?? createEmptyBalance(userId, homeCurrency),
    ...stored.filter((balance) => balance !== home),
  ];
}

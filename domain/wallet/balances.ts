import type { Currency } from '../money/currencies';
import type { Balance } from './documents';

export function getBalanceId(userId: string, currency: Currency): string {
  return `${userId}_${currency}`;
}

/** What can be spent or withdrawn. It is negative while a reversal has left a debt. */
export function getAvailableAmount(balance: Pick<Balance, 'amount' | 'clearing_amount'>): number {
  return balance.amount - balance.clearing_amount;
}

import { LIMITS } from '../limits';
import { getCurrencyDefinition, getMinorUnitsPerMajor, type Currency } from '../money/currencies';
import { listAmountPresets } from '../money/roundAmounts';

/** A tenth of the smallest amount preset, in minor units: ₦100, KSh 10, GH₵1. */
export function getMinimumWithdrawal(currency: Currency): number {
  return (getCurrencyDefinition(currency).firstPreset * getMinorUnitsPerMajor(currency)) / 10;
}

/** The currency's presets that the balance covers, followed by the largest possible withdrawal. */
export function listWithdrawalPresets(availableAmount: number, currency: Currency): number[] {
  const maxAmount = Math.min(availableAmount, LIMITS.paymentAmount);
  if (maxAmount < getMinimumWithdrawal(currency)) return [];
  return [...listAmountPresets(currency).filter((amount) => amount < maxAmount), maxAmount];
}

import { getCurrencyDefinition, getMinorUnitsPerMajor, type Currency } from '../money/currencies';

/** A tenth of the smallest amount preset, in minor units: ₦100, KSh 10, GH₵1. */
export function getMinimumWithdrawal(currency: Currency): number {
  return (getCurrencyDefinition(currency).firstPreset * getMinorUnitsPerMajor(currency)) / 10;
}

import { getCurrencyDefinition, getMinorUnitsPerMajor, type Currency } from './currencies';

const PRESET_COUNT = 4;

/** 1, 2, 5, 10, 20, 50 and so on, in major units. */
const BANKNOTE_SERIES = [1, 10, 100, 1000, 10_000, 100_000].flatMap((power) => [
  power,
  2 * power,
  5 * power,
]);

/** Four ascending amounts, in minor units, for the quick choices beside an amount field. */
export function listAmountPresets(currency: Currency): number[] {
  const { firstPreset } = getCurrencyDefinition(currency);
  return BANKNOTE_SERIES.filter((majorAmount) => majorAmount >= firstPreset)
    .slice(0, PRESET_COUNT)
    .map((majorAmount) => majorAmount * getMinorUnitsPerMajor(currency));
}

/** Whole units below 20, multiples of 5 below 100, and two significant digits from there. */
function getRoundingStep(majorAmount: number): number {
  if (majorAmount < 20) return 1;
  if (majorAmount < 100) return 5;
  return 10 ** (Math.floor(Math.log10(majorAmount)) - 1);
}

/** Rounds a computed price (₦19,240) to one that people quote (₦19,000): at least 1 major unit. */
export function roundToCommonAmount(amount: number, currency: Currency): number {
  const minorUnitsPerMajor = getMinorUnitsPerMajor(currency);
  const majorAmount = amount / minorUnitsPerMajor;
  const step = getRoundingStep(majorAmount);
  return Math.max(1, Math.round(majorAmount / step) * step) * minorUnitsPerMajor;
}

import { getCurrencyDecimals, type Currency } from './currencies';

/** Converts minor units to a decimal string in the major unit: 1250 GHS becomes "12.50". */
export function toDecimalAmount(amount: number, currency: Currency): string {
  if (!Number.isSafeInteger(amount)) {
    throw new RangeError(`amount must be an integer count of minor units, got ${amount}`);
  }
  const decimals = getCurrencyDecimals(currency);
  if (decimals === 0) return String(amount);

  const sign = amount < 0 ? '-' : '';
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/**
 * Converts a decimal string in the major unit to minor units, without floating-point arithmetic.
 * Returns null if `decimal` is malformed, is not a safe integer in minor units, or holds a
 * fraction of the minor unit.
 */
export function fromDecimalAmount(decimal: string, currency: Currency): number | null {
  if (!/^-?\d+(\.\d+)?$/.test(decimal)) return null;

  const decimals = getCurrencyDecimals(currency);
  const [integer, fraction = ''] = decimal.split('.');
  if (/[1-9]/.test(fraction.slice(decimals))) return null;

  const amount = Number(`${integer}${fraction.slice(0, decimals).padEnd(decimals, '0')}`);
  return Number.isSafeInteger(amount) ? amount : null;
}

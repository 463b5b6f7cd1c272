import type { ParseResult } from '../parseResult';
import { createParserSchema } from '../text/createParserSchema';
import { toAsciiDigits } from '../text/normalizeDigits';
import {
  CURRENCIES,
  getCurrencyDecimals,
  getCurrencyDefinition,
  getCurrencySymbol,
  type Currency,
} from './currencies';
import { fromDecimalAmount } from './decimalAmount';

type AmountErrorCode =
  | 'amount_required'
  | 'amount_invalid'
  | 'amount_ambiguous'
  | 'amount_not_positive'
  | 'amount_not_whole'
  | 'amount_too_large'
  | 'amount_wrong_currency';

const MAX_AMOUNT_TEXT_LENGTH = 40;

/** Captures the label before the number, the number, and the label after it. */
const LABELLED_NUMBER = /^(\D*)(\d(?:[\d .,]*\d)?)(\D*)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ .,])\d{3}(\1\d{3})*$/;
const DECIMAL_NUMBER = /^(.+)([.,])(\d+)$/;
const NON_AFRICAN_LABELS = ['€', 'eur', 'euro', 'euros', 'gbp'];

function normalizeAmountText(text: string): string {
  return (
    toAsciiDigits(text)
      .replace(/\u066b/g, '.') // Arabic decimal separator
      .replace(/\u060c/g, ',') // Arabic comma
      .replace(/[\s'’\u066c]+/g, ' ') // U+066C is the Arabic thousands separator
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/(\d), (?=\d{3}\b)/g, '$1,')
      .trim()
      .replace(/^[.,](?=\d)/, '0.')
      // East African prices end in "/=" or "/-".
      .replace(/\/[=-]?$/, '')
  );
}

function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[ .,]/g, '');
}

function isCurrencyLabel(label: string, currency: Currency): boolean {
  const { symbol, aliases } = getCurrencyDefinition(currency);
  return [currency, symbol, ...aliases]
    .map(normalizeLabel)
    .some((name) => label === name || label === `${name}s`);
}

function findLabelError(
  prefix: string,
  suffix: string,
  currency: Currency,
): AmountErrorCode | null {
  if (prefix.includes('-')) return 'amount_not_positive';
  // "5k" may mean 5,000 or 5 kwacha, and "GHS.50" may mean 50 cedis or 50 pesewas.
  const mayMeanThousands =
    normalizeLabel(suffix) === 'k' && suffix !== ` ${getCurrencySymbol(currency)}`;
  const mayStartFraction = getCurrencyDecimals(currency) > 0 && /[.,]$/.test(prefix);
  if (mayMeanThousands || mayStartFraction) return 'amount_ambiguous';

  const unknownLabel = [prefix, suffix]
    .map(normalizeLabel)
    .find((label) => label !== '' && !isCurrencyLabel(label, currency));
  if (unknownLabel === undefined) return null;

  const isOtherCurrency =
    NON_AFRICAN_LABELS.includes(unknownLabel) ||
    CURRENCIES.some((other) => isCurrencyLabel(unknownLabel, other));
  return isOtherCurrency ? 'amount_wrong_currency' : 'amount_invalid';
}

function removeSeparators(text: string): string {
  return text.replace(/\D/g, '');
}

/** Decides which separators in `number` group thousands and which one starts the fraction. */
function splitNumber(
  number: string,
  decimals: number,
): ParseResult<{ integer: string; fraction: string }, AmountErrorCode> {
  // With 2 decimals, "12.500" may be 12,500 or 12.50 with one zero too many.
  if (decimals === 2 && /^\d+\.\d{3}$/.test(number)) return { ok: false, code: 'amount_ambiguous' };

  // With 3 decimals, "12,500" is the usual way to write 12 dinars and 500 millimes.
  const hasThreeDecimals = decimals === 3 && /^\d+[.,]\d{3}$/.test(number);
  if (/^\d+$/.test(number) || (GROUPED_INTEGER.test(number) && !hasThreeDecimals)) {
    return { ok: true, value: { integer: removeSeparators(number), fraction: '' } };
  }

  const [, integer = '', separator = '', fraction = ''] = DECIMAL_NUMBER.exec(number) ?? [];
  const isValidInteger = /^\d+$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isValidInteger || integer.includes(separator)) return { ok: false, code: 'amount_invalid' };

  // "5000,000" and "5,0000" are more likely misplaced thousands separators than fractions.
  if (fraction.length > Math.max(decimals, 2)) return { ok: false, code: 'amount_ambiguous' };
  return { ok: true, value: { integer: removeSeparators(integer), fraction } };
}

/** Parses a typed amount in the major unit into a positive count of minor units. */
export function parseAmount(
  text: string,
  currency: Currency,
): ParseResult<number, AmountErrorCode> {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') return { ok: false, code: 'amount_required' };
  if (normalizedText.length > MAX_AMOUNT_TEXT_LENGTH) return { ok: false, code: 'amount_invalid' };

  const [, prefix = '', number, suffix = ''] = LABELLED_NUMBER.exec(normalizedText) ?? [];
  if (number === undefined) return { ok: false, code: 'amount_invalid' };

  const labelError = findLabelError(prefix, suffix, currency);
  if (labelError) return { ok: false, code: labelError };

  const decimals = getCurrencyDecimals(currency);
  const parts = splitNumber(number, decimals);
  if (!parts.ok) return parts;

  const { integer, fraction } = parts.value;
  if (/[1-9]/.test(fraction.slice(decimals))) return { ok: false, code: 'amount_not_whole' };

  const amount = fromDecimalAmount(fraction ? `${integer}.${fraction}` : integer, currency);
  if (amount === null) return { ok: false, code: 'amount_too_large' };
  return amount > 0 ? { ok: true, value: amount } : { ok: false, code: 'amount_not_positive' };
}

/** A form schema from typed text to minor units. Its issue message is an AmountErrorCode. */
export function createAmountTextSchema(currency: Currency) {
  return createParserSchema((text) => parseAmount(text, currency));
}

import type { Language } from '../languages';
import { getCurrencySymbol, type Currency } from './currencies';
import { toDecimalAmount } from './decimalAmount';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  fr: { group: NO_BREAK_SPACE, decimal: ',' },
  sw: { group: ',', decimal: '.' },
};

function formatMagnitude(amount: number, currency: Currency, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const [integer = '', fraction] = toDecimalAmount(Math.abs(amount), currency).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction ? `${groupedInteger}${decimal}${fraction}` : groupedInteger;
}

/** "₦19,000" and "KSh 1,200", or "19 000 ₦" in French. Every space is a no-break space. */
export function formatAmount(amount: number, currency: Currency, language: Language): string {
  const sign = amount < 0 ? MINUS_SIGN : '';
  const symbol = getCurrencySymbol(currency);
  const magnitude = formatMagnitude(amount, currency, language);
  if (language === 'fr') return `${sign}${magnitude}${NO_BREAK_SPACE}${symbol}`;

  const isAbbreviation = /^[a-z]{2,}$/i.test(symbol);
  return `${sign}${symbol}${isAbbreviation ? NO_BREAK_SPACE : ''}${magnitude}`;
}

/** Like formatAmount, with a plus sign before a positive `amount`. */
export function formatSignedAmount(amount: number, currency: Currency, language: Language): string {
  return `${amount > 0 ? '+' : ''}${formatAmount(amount, currency, language)}`;
}

/** The text of an amount field. parseAmount reads it back as `amount`. */
export function formatAmountInput(amount: number, currency: Currency): string {
  return toDecimalAmount(amount, currency).replace(/\.0+$/, '');
}

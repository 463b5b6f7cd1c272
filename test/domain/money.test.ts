import countryToCurrency from 'country-to-currency';
import { describe, expect, it } from 'vitest';
import { CURRENCIES, getCountryCurrency } from '@ayari/domain/money/currencies';
import { fromDecimalAmount, toDecimalAmount } from '@ayari/domain/money/decimalAmount';
import { formatAmount, formatSignedAmount } from '@ayari/domain/money/formatAmount';
import { listAmountPresets, roundToCommonAmount } from '@ayari/domain/money/roundAmounts';
import { COUNTRY_CODES } from '@ayari/domain/places/countries';

describe('getCountryCurrency', () => {
  it('matches country-to-currency everywhere except Zimbabwe', () => {
    const mismatches = COUNTRY_CODES.filter(
      (country) => getCountryCurrency(country) !== countryToCurrency[country],
    );
    expect(mismatches).toEqual(['ZW']);
  });

  it('uses US dollars in Zimbabwe', () => {
    expect(getCountryCurrency('ZW')).toBe('USD');
  });
});

describe('decimal amounts', () => {
  const expectedDecimals = new Map([
    ...['GHS', 'MAD', 'BWP', 'SCR', 'ERN', 'USD'].map((code) => [code, '123.45'] as const),
    ...['TND', 'LYD'].map((code) => [code, '12.345'] as const),
  ]);

  it.each(CURRENCIES)('converts 12345 minor units of %s in both directions', (currency) => {
    const expected = expectedDecimals.get(currency) ?? '12345';
    expect(toDecimalAmount(12_345, currency)).toBe(expected);
    expect(fromDecimalAmount(expected, currency)).toBe(12_345);
  });

  it.each(CURRENCIES)('rejects a fraction of the minor unit of %s', (currency) => {
    expect(
      fromDecimalAmount(`${expectedDecimals.get(currency) ?? '12345.'}5`, currency),
    ).toBeNull();
  });

  it('pads a negative amount below one major unit', () => {
    expect(toDecimalAmount(-5, 'TND')).toBe('-0.005');
  });

  it('accepts trailing zeros', () => {
    expect(fromDecimalAmount('500.0000', 'NGN')).toBe(500);
  });

  it.each(['', '1,000', '1e3', '.5', '9'.repeat(20)])('rejects the decimal %j', (decimal) => {
    expect(fromDecimalAmount(decimal, 'GHS')).toBeNull();
  });

  it('throws for a fractional count of minor units', () => {
    expect(() => toDecimalAmount(1.5, 'GHS')).toThrow(RangeError);
  });
});

describe('formatAmount', () => {
  it.each([
    [19_000, 'NGN', 'en', '₦19,000'],
    [-19_000, 'NGN', 'en', '−₦19,000'],
    [1200, 'KES', 'sw', 'KSh 1,200'],
    [350, 'ZAR', 'en', 'R350'],
    [1_250_000, 'XOF', 'fr', '1 250 000 FCFA'],
    [123_450, 'MAD', 'fr', '1 234,50 DH'],
    [0, 'GHS', 'en', 'GH₵0.00'],
    [8750, 'TND', 'en', 'DT 8.750'],
  ] as const)('formats %i %s in %s as %s', (amount, currency, language, expected) => {
    expect(formatAmount(amount, currency, language)).toBe(expected.replaceAll(' ', '\u00a0'));
  });

  it.each([
    [500, '+₦500'],
    [-500, '−₦500'],
    [0, '₦0'],
  ])('signs %i as %s', (amount, expected) => {
    expect(formatSignedAmount(amount, 'NGN', 'en')).toBe(expected);
  });
});

describe('listAmountPresets', () => {
  it('gives four distinct amounts for every currency', () => {
    expect(CURRENCIES.filter((code) => new Set(listAmountPresets(code)).size !== 4)).toEqual([]);
  });

  it('counts in minor units', () => {
    expect(listAmountPresets('GHS')).toEqual([1000, 2000, 5000, 10_000]);
  });
});

describe('roundToCommonAmount', () => {
  it.each([
    [19_240, 'NGN', 19_000],
    [1263.7, 'KES', 1300],
    [87, 'ZAR', 85],
    [8712, 'GHS', 8500],
    [12_400, 'TND', 12_000],
    [0, 'NGN', 1],
  ] as const)('rounds %d %s to %i', (amount, currency, expected) => {
    expect(roundToCommonAmount(amount, currency)).toBe(expected);
  });
});

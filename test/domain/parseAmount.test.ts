import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '@ayari/domain/languages';
import { CURRENCIES } from '@ayari/domain/money/currencies';
import { formatAmount, formatAmountInput } from '@ayari/domain/money/formatAmount';
import { createAmountTextSchema, parseAmount } from '@ayari/domain/money/parseAmount';

const amounts = fc.integer({ min: 1, max: 2_000_000_000 });
const currencies = fc.constantFrom(...CURRENCIES);
const PROPERTY_OPTIONS = { seed: 7, numRuns: 2000 };

describe('parseAmount', () => {
  it.each([
    ['19000', 'NGN', 19_000],
    [' 19,000 ', 'NGN', 19_000],
    ['19, 000', 'NGN', 19_000],
    ['N19,000.00', 'NGN', 19_000],
    ['#750', 'NGN', 750],
    ['750 Naira', 'NGN', 750],
    ['750.', 'NGN', 750],
    ['Kshs. 1,450/-', 'KES', 1450],
    ['35,000/=', 'UGX', 35_000],
    ['1.250.000', 'GNF', 1_250_000],
    ['7\u202f500 F CFA', 'XAF', 7500],
    ['7.500,00', 'XOF', 7500],
    ['R 1 350', 'ZAR', 1350],
    ['K150', 'ZMW', 150],
    ['GH₵85.5', 'GHS', 8550],
    ['.75', 'GHS', 75],
    ['2,400', 'GHS', 240_000],
    ['1.234,56 dh', 'MAD', 123_456],
    ['19.99', 'USD', 1999],
    ['8,750', 'TND', 8750],
    ['8.5', 'TND', 8500],
    ['1 000', 'TND', 1_000_000],
    ['1,000.250', 'LYD', 1_000_250],
    ['\u200f١٬٢٠٠ ج.م', 'EGP', 1200],
    ['٤٥٫٥', 'MAD', 4550],
  ] as const)('reads %j in %s as %i', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['  ', 'KES', 'amount_required'],
    ['free', 'KES', 'amount_invalid'],
    ['1e3', 'KES', 'amount_invalid'],
    ['5OO', 'KES', 'amount_invalid'],
    ['10-20', 'KES', 'amount_invalid'],
    ['10,00,0', 'KES', 'amount_invalid'],
    ['12 50', 'GHS', 'amount_invalid'],
    ['0', 'KES', 'amount_not_positive'],
    ['\u2212₦300', 'NGN', 'amount_not_positive'],
    ['99.5', 'ZAR', 'amount_not_whole'],
    ['5k', 'ZMW', 'amount_ambiguous'],
    ['0.500', 'NGN', 'amount_ambiguous'],
    ['5,0000', 'NGN', 'amount_ambiguous'],
    ['1500,000', 'UGX', 'amount_ambiguous'],
    ['14.500', 'GHS', 'amount_ambiguous'],
    ['GHS.50', 'GHS', 'amount_ambiguous'],
    ['USD 40', 'NGN', 'amount_wrong_currency'],
    ['40 €', 'XOF', 'amount_wrong_currency'],
    ['9'.repeat(17), 'NGN', 'amount_too_large'],
  ] as const)('rejects %j in %s with %s', (text, currency, code) => {
    expect(parseAmount(text, currency)).toEqual({ ok: false, code });
  });

  it('reads back every displayed amount', () => {
    const languages = fc.constantFrom(...LANGUAGES);
    const property = fc.property(amounts, currencies, languages, (amount, currency, language) => {
      const text = formatAmount(amount, currency, language);
      expect(parseAmount(text, currency)).toEqual({ ok: true, value: amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads back every prefilled field text', () => {
    const property = fc.property(amounts, currencies, (amount, currency) => {
      const text = formatAmountInput(amount, currency);
      expect(parseAmount(text, currency)).toEqual({ ok: true, value: amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createAmountTextSchema', () => {
  it('outputs minor units', () => {
    expect(createAmountTextSchema('GHS').parse('3.20')).toBe(320);
  });

  it('reports the error code and skips later refinements', () => {
    const schema = createAmountTextSchema('NGN').refine((amount) => amount < 10, 'too_big');
    const messages = schema.safeParse('3.20').error?.issues.map((issue) => issue.message);
    expect(messages).toEqual(['amount_not_whole']);
  });
});

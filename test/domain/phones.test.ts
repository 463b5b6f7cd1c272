import { getExampleNumber } from 'libphonenumber-js/mobile';
import exampleNumbers from 'libphonenumber-js/mobile/examples';
import { describe, expect, it } from 'vitest';
import { formatPhone, getCallingCode, getPhoneCountry } from '@ayari/domain/phones/formatPhone';
import { parsePhone, phoneSchema, splitInternationalPhone } from '@ayari/domain/phones/parsePhone';
import { COUNTRY_CODES } from '@ayari/domain/places/countries';

describe('parsePhone', () => {
  it.each([
    ['0803 555 0142', 'NG', '+2348035550142'],
    ['803-555-0142', 'NG', '+2348035550142'],
    ['234 803 555 0142', 'NG', '+2348035550142'],
    ['(+234) 0803 555 0142', 'NG', '+2348035550142'],
    ['tel:+2348035550142', 'GH', '+2348035550142'],
    ['00255 754 000 111', 'KE', '+255754000111'],
    ['000255 754 000 111', 'KE', '+255754000111'],
    ['\u202a082\u00a0555\u20110142\u202c', 'ZA', '+27825550142'],
    ['٠١١٢ ٥٥٥ ٠١٤٢', 'EG', '+201125550142'],
    ['05.44.55.01.42', 'CI', '+2250544550142'],
  ] as const)('reads %j in %s as %s', (text, country, expected) => {
    expect(parsePhone(text, country)).toEqual({ ok: true, value: expected });
  });

  it.each(COUNTRY_CODES)('reads a number in the national format of %s', (country) => {
    const example = getExampleNumber(country, exampleNumbers);
    const result = parsePhone(example?.formatNational() ?? '', country);
    expect(result).toEqual({ ok: true, value: example?.number });
  });

  it.each([
    [' ', 'NG', 'phone_required'],
    ['O803 555 0142', 'NG', 'phone_invalid'],
    ['0', 'NG', 'phone_too_short'],
    ['0803 555 014', 'NG', 'phone_too_short'],
    ['082 555 014', 'ZA', 'phone_too_short'],
    ['06 61 55 01', 'MA', 'phone_too_short'],
    ['0803 555 01422', 'NG', 'phone_too_long'],
    ['011 555 0142', 'ZA', 'phone_not_mobile'],
    ['05 22 55 01 42', 'MA', 'phone_not_mobile'],
    ['+33 6 55 50 14 20', 'SN', 'phone_not_african'],
    ['+210 555 014 200', 'SN', 'phone_unknown_country'],
  ] as const)('rejects %j in %s with %s', (text, country, code) => {
    expect(parsePhone(text, country)).toEqual({ ok: false, code });
  });
});

describe('splitInternationalPhone', () => {
  it.each(COUNTRY_CODES)('splits a number of %s into parts that parse back to it', (country) => {
    const e164 = getExampleNumber(country, exampleNumbers)?.number ?? '';
    const parts = splitInternationalPhone(e164);
    expect(parts?.country).toBe(country);
    expect(parsePhone(parts?.nationalText ?? '', country)).toEqual({ ok: true, value: e164 });
  });

  it.each(['0803 555 0142', '+234 803'])('returns null for %j', (text) => {
    expect(splitInternationalPhone(text)).toBeNull();
  });
});

describe('phoneSchema', () => {
  it('accepts an African mobile number in E.164', () => {
    expect(phoneSchema.safeParse('+2348035550142').success).toBe(true);
  });

  it.each(['08035550142', '+234 803 555 0142', '+23408035550142', '+33655501420', ''])(
    'rejects %j',
    (text) => {
      expect(phoneSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('phone display', () => {
  it('groups the digits', () => {
    expect(formatPhone('+2348035550142')).toBe('+234 803 555 0142');
  });

  it('prefixes a calling code with a plus sign', () => {
    expect(getCallingCode('TZ')).toBe('+255');
  });

  it.each([
    ['+255754000111', 'TZ'],
    ['+212661550142', 'MA'],
    ['+33655501420', null],
  ])('finds the country of %s', (e164, expected) => {
    expect(getPhoneCountry(e164)).toBe(expected);
  });
});

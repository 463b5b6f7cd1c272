import {
  getExampleNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type PhoneNumber,
} from 'libphonenumber-js/mobile';
import exampleNumbers from 'libphonenumber-js/mobile/examples';
import { z } from 'zod/v3';
import type { ParseResult } from '../parseResult';
import { isCountryCode, type CountryCode } from '../places/countries';
import { createParserSchema } from '../text/createParserSchema';
import { normalizeDigits } from '../text/normalizeDigits';
import { formatPhone, getCallingCode, getPhoneCountry } from './formatPhone';

type PhoneErrorCode =
  | 'phone_required'
  | 'phone_invalid'
  | 'phone_too_short'
  | 'phone_too_long'
  | 'phone_unknown_country'
  | 'phone_not_african'
  | 'phone_not_mobile';

/** South Africa's mobile ranges include shorter service numbers, which no subscriber has. */
const SOUTH_AFRICAN_DIGIT_COUNT = 9;

function normalizePhoneText(text: string): string {
  return (
    normalizeDigits(text)
      .replace(/^tel:/i, '')
      .replace(/[()[\]/]/g, '')
      .replace(/^\uff0b/, '+')
      // Users type 00 for "+" even where the exit code is 000 or 009. African codes start with 2.
      .replace(/^00(?=2)/, '+')
  );
}

function countSignificantDigits(phone: PhoneNumber): number {
  return phone.nationalNumber.replace(/^0+/, '').length;
}

/** Compares with an example mobile number, since the library's length check allows landlines. */
function diagnoseInvalidNumber(phone: PhoneNumber, country: CountryCode): PhoneErrorCode {
  const example = getExampleNumber(country, exampleNumbers) ?? phone;
  const extraDigitCount = countSignificantDigits(phone) - countSignificantDigits(example);
  if (extraDigitCount === 0) return 'phone_not_mobile';
  return extraDigitCount < 0 ? 'phone_too_short' : 'phone_too_long';
}

function diagnoseUnknownCountry(number: string, country?: CountryCode): PhoneErrorCode {
  switch (validatePhoneNumberLength(number, { defaultCountry: country })) {
    case 'INVALID_COUNTRY':
      return 'phone_unknown_country';
    case 'NOT_A_NUMBER':
    case 'TOO_SHORT':
      return 'phone_too_short';
    case 'TOO_LONG':
      return 'phone_too_long';
    default:
      return 'phone_not_african';
  }
}

function parseNumber(number: string, country?: CountryCode): ParseResult<string, PhoneErrorCode> {
  if (number === '') return { ok: false, code: 'phone_required' };
  if (!/^\+?\d+$/.test(number)) return { ok: false, code: 'phone_invalid' };

  const phone = parsePhoneNumberFromString(number, country);
  if (!phone?.country) return { ok: false, code: diagnoseUnknownCountry(number, country) };
  if (!isCountryCode(phone.country)) return { ok: false, code: 'phone_not_african' };
  if (!phone.isValid()) return { ok: false, code: diagnoseInvalidNumber(phone, phone.country) };
  if (phone.country === 'ZA' && phone.nationalNumber.length < SOUTH_AFRICAN_DIGIT_COUNT) {
    return { ok: false, code: 'phone_too_short' };
  }
  return { ok: true, value: phone.number };
}

/** Parses an African mobile number to E.164. `country` applies if `text` has no calling code. */
export function parsePhone(
  text: string,
  country: CountryCode,
): ParseResult<string, PhoneErrorCode> {
  return parseNumber(normalizePhoneText(text), country);
}

/** An African mobile number that is already in E.164 form. */
export const phoneSchema = z.string().refine((text) => {
  const result = parseNumber(text);
  return result.ok && result.value === text;
}, 'phone_invalid' satisfies PhoneErrorCode);

/** A form schema from typed text to E.164. Its issue message is a PhoneErrorCode. */
export function createPhoneTextSchema(country: CountryCode) {
  return createParserSchema((text) => parsePhone(text, country));
}

/** Splits off the calling code. Returns null unless `text` is a complete international number. */
export function splitInternationalPhone(
  text: string,
): { country: CountryCode; nationalText: string } | null {
  const result = parseNumber(normalizePhoneText(text));
  if (!result.ok) return null;
  const country = getPhoneCountry(result.value);
  if (!country) return null;
  return {
    country,
    nationalText: formatPhone(result.value).replace(getCallingCode(country), '').trim(),
  };
}

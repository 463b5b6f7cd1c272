import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { isCountryCode, type CountryCode } from '../places/countries';

/** "+234 802 123 4567". Returns `e164` unchanged if it is not a phone number. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** The calling code with its plus sign: "+234". */
export function getCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Returns null if `e164` is not an African number. */
export function getPhoneCountry(e164: string): CountryCode | null {
  const country = parsePhoneNumberFromString(e164)?.country;
  return isCountryCode(country) ? country : null;
}

/** Arabic-Indic, Extended Arabic-Indic and full-width digits. Each range starts at U+xxx0. */
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Direction marks and zero-width characters, which contact apps and messengers add on copy. */
const INVISIBLE_CHARACTER = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Converts digits to ASCII and removes invisible characters. All other characters are kept. */
export function toAsciiDigits(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Cleans a typed code or meter number: ASCII digits, without spaces, dots or dashes. Other
 * characters are kept, so that validation rejects "12O4" instead of reading it as "124".
 */
export function normalizeDigits(text: string): string {
  return toAsciiDigits(text).replace(/[\s.\u2010-\u2015\u2212-]/g, '');
}

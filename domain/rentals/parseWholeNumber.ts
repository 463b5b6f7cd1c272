import type { ParseResult } from '../parseResult';
import { createParserSchema } from '../text/createParserSchema';
import { toAsciiDigits } from '../text/normalizeDigits';

/** Plain digits, or groups of three after the first. */
const WHOLE_NUMBER = /^(\d{1,12}|\d{1,3}([\s.,]\d{3}){1,3})$/;

/** Parses a typed year or odometer reading. A fraction is refused: "8420.5" is not 84205. */
export function parseWholeNumber(text: string): ParseResult<number, 'required' | 'invalid'> {
  const digits = toAsciiDigits(text).trim();
  if (digits === '') return { ok: false, code: 'required' };
  if (!WHOLE_NUMBER.test(digits)) return { ok: false, code: 'invalid' };
  return { ok: true, value: Number(digits.replace(/\D/g, '')) };
}

export const wholeNumberTextSchema = createParserSchema(parseWholeNumber);

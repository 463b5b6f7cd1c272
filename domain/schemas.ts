import { z } from 'zod/v3';
import { LIMITS } from './limits';

/** A document id. Firestore reserves slashes, dots and a leading pair of underscores. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A positive amount in minor units. */
export const amountSchema = z.number().int().min(1).max(LIMITS.paymentAmount);

// A bidirectional override can disguise a name or an amount. Firestore rejects a lone surrogate,
// which is what a text that was cut inside an emoji ends in.
const INVISIBLE_CHARACTERS = /[\u200b\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]|(?![\n\t])\p{Cc}/gu;

export function cleanText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Multi-line user text. The length is checked after cleaning. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z.string().transform(cleanText).pipe(z.string().min(minLength).max(maxLength));
}

/** Single-line user text: each run of whitespace becomes one space. */
export function createLineSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .transform((text) => cleanText(text).replace(/\s+/g, ' '))
    .pipe(z.string().min(minLength).max(maxLength));
}

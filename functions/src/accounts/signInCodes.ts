import { randomBytes, randomInt } from 'node:crypto';
import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import { HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';
import type { Transaction } from '../core/transaction';
import { hashText } from './hashText';

function generateCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
}

/** Replaces the code of `phone`, and returns the new one. Refuses past the number's hourly limit. */
export async function issueCode(tx: Transaction, phone: string): Promise<string> {
  const id = hashText(phone);
  const previous = await tx.find('signInCodes', id);
  const sendTimes = (previous?.sent_at ?? []).filter((sentAt) => sentAt + HOUR_MS > tx.nowMs);
  if (sendTimes.length >= LIMITS.signInCodesPerPhonePerHour) {
    const minutes = Math.ceil((Math.min(...sendTimes) + HOUR_MS - tx.nowMs) / MINUTE_MS);
    throw new Refusal('too_many_codes', { max: LIMITS.signInCodesPerPhonePerHour, minutes });
  }

  const code = generateCode();
  const salt = randomBytes(16).toString('hex');
  tx.set('signInCodes', {
    id,
    code_hash: hashText(salt + code),
    salt,
    failed_attempts: 0,
    code_expires_at: tx.nowMs + LIMITS.signInCodeLifetimeMs,
    sent_at: [...sendTimes, tx.nowMs],
    expires_at: tx.nowMs + HOUR_MS,
  });
  return code;
}

/**
 * Marks a correct code as used and returns `null`. A refusal is returned, not thrown, because the
 * caller must commit the transaction for a failed attempt to count.
 */
export async function consumeCode(
  tx: Transaction,
  phone: string,
  code: string,
): Promise<Refusal | null> {
  const stored = await tx.find('signInCodes', hashText(phone));
  if (!stored?.code_hash || stored.code_expires_at <= tx.nowMs) return new Refusal('code_expired');

  const max = LIMITS.signInCodeAttempts;
  if (stored.failed_attempts >= max) return new Refusal('code_locked', { max });
  if (hashText(stored.salt + code) === stored.code_hash) {
    tx.set('signInCodes', { ...stored, code_hash: null });
    return null;
  }

  const failedAttempts = stored.failed_attempts + 1;
  tx.set('signInCodes', { ...stored, failed_attempts: failedAttempts });
  return failedAttempts < max
    ? new Refusal('code_incorrect', { remaining: max - failedAttempts })
    : new Refusal('code_locked', { max });
}

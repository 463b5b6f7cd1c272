import { renderCodeSms } from '@ayari/domain/accounts/smsTexts';
import { Refusal, type RefusalCode } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import { DAY_MS, HOUR_MS } from '@ayari/domain/time/durations';
import type { Handler } from '../core/handler';
import { logError } from '../core/log';
import { requirePort } from '../core/server';
import { runTransaction, type Transaction } from '../core/transaction';
import { getNetworkKey } from './getNetworkKey';
import { hashText } from './hashText';
import { issueCode } from './signInCodes';

interface RateLimit {
  windowMs: number;
  max: number;
  code: RefusalCode;
}

const IP_LIMIT: RateLimit = {
  windowMs: HOUR_MS,
  max: LIMITS.signInCodesPerIpPerHour,
  code: 'too_many_network_codes',
};
const TOTAL_LIMIT: RateLimit = {
  windowMs: DAY_MS,
  max: LIMITS.signInCodesPerDay,
  code: 'too_many_codes_today',
};

async function consumeRateLimit(tx: Transaction, scope: string, limit: RateLimit): Promise<void> {
  const windowIndex = Math.floor(tx.nowMs / limit.windowMs);
  const id = `${scope}_${windowIndex}`;
  const count = ((await tx.find('signInCounters', id))?.count ?? 0) + 1;
  if (count > limit.max) throw new Refusal(limit.code, { max: limit.max });
  tx.set('signInCounters', { id, count, expires_at: (windowIndex + 1) * limit.windowMs });
}

/** Reads no account, so its answer never reveals whether a number has one. */
export const sendSignInCode: Handler<'sendSignInCode'> = async (
  server,
  caller,
  { phone, language },
) => {
  const smsSender = requirePort(server, 'smsSender');
  const code = await runTransaction(server, async (tx) => {
    const issuedCode = await issueCode(tx, phone);
    await consumeRateLimit(tx, hashText(getNetworkKey(caller.ip)), IP_LIMIT);
    // Last, so that a caller who is past another limit never locks the shared counter.
    await consumeRateLimit(tx, 'total', TOTAL_LIMIT);
    return issuedCode;
  });

  try {
    await smsSender.send(phone, renderCodeSms(code, language));
  } catch (error) {
    // The send still counts: every issued code grants more guesses.
    logError('sign_in_sms_failed', error);
    throw new Refusal('sms_failed');
  }
  return {};
};

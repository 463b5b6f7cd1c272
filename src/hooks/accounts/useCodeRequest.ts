import { SECOND_MS } from '@ayari/domain/time/durations';
import { useState } from 'react';
import { getNowMs } from '../../services/setup';
import { useCommand, type Command } from '../useCommand';
import { useLanguage } from '../useLanguage';

/** A new code voids the previous one, which may still be on its way. */
const RESEND_DELAY_MS = 45 * SECOND_MS;

export interface CodeDelivery {
  phone: string;
  resendAtMs: number;
}

export interface CodeRequest extends Omit<Command<'sendSignInCode'>, 'run'> {
  /** The latest successful send. */
  delivery: CodeDelivery | null;
  /** Resolves with `true` if a code is on its way to `phone`. */
  sendCode: (phone: string) => Promise<boolean>;
}

export function useCodeRequest(): CodeRequest {
  const { run, ...state } = useCommand('sendSignInCode');
  const language = useLanguage();
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  async function sendCode(phone: string): Promise<boolean> {
    if (delivery?.phone === phone && delivery.resendAtMs > getNowMs()) return true;
    const result = await run({ phone, language });
    if (result.ok) setDelivery({ phone, resendAtMs: getNowMs() + RESEND_DELAY_MS });
    return result.ok;
  }

  return { ...state, delivery, sendCode };
}

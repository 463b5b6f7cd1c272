import type { CallInput } from '@ayari/domain/contract';
import type { Failure } from '@ayari/domain/errors';
import { useRef, useState } from 'react';
import { signInWithToken } from '../../services/auth';
import { useCommand, type Command } from '../useCommand';

type CodeInput = CallInput<'verifySignInCode'>;

export interface CodeVerification extends Omit<Command<'verifySignInCode'>, 'run'> {
  run: (input: CodeInput) => Promise<void>;
}

const EXCHANGE_FAILURE: Failure = { code: 'outcome_unknown', params: {} };

/** Exchanges a code for a custom token, and the token for a session. */
export function usePhoneSignIn(): CodeVerification {
  const verifyCode = useCommand('verifySignInCode');
  const [exchangeStatus, setExchangeStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  // A code works once, so the retry of a failed exchange reuses the token.
  const issued = useRef<(CodeInput & { token: string }) | null>(null);

  async function requestToken(input: CodeInput): Promise<string | null> {
    if (issued.current?.phone === input.phone && issued.current.code === input.code) {
      return issued.current.token;
    }
    const result = await verifyCode.run(input);
    if (!result.ok) return null;
    issued.current = { ...input, token: result.output.token };
    return result.output.token;
  }

  async function signIn(input: CodeInput): Promise<void> {
    const token = await requestToken(input);
    if (token === null) return;
    setExchangeStatus('running');
    // On success the status stays `running` until the new session replaces the screen.
    await signInWithToken(token).catch(() => setExchangeStatus('failed'));
  }

  function clearFailure(): void {
    verifyCode.clearFailure();
    setExchangeStatus('idle');
  }

  return {
    run: signIn,
    isRunning: verifyCode.isRunning || exchangeStatus === 'running',
    failure: exchangeStatus === 'failed' ? EXCHANGE_FAILURE : verifyCode.failure,
    clearFailure,
  };
}

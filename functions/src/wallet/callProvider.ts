import { Refusal } from '@ayari/domain/errors';
import { SECOND_MS } from '@ayari/domain/time/durations';
import { logError } from '../core/log';

/** A recharge makes three provider calls within a function's 60 s limit. */
export const PROVIDER_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves with `undefined` if `request` throws or times out: its outcome is then unknown. */
export async function callProvider<Result>(
  request: () => Promise<Result>,
): Promise<Result | undefined> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`The provider did not answer within ${PROVIDER_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), PROVIDER_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    logError('provider_call_failed', error);
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

/** For a request that moves no money, where an unknown outcome can simply be refused. */
export async function queryProvider<Result>(request: () => Promise<Result>): Promise<Result> {
  const result = await callProvider(request);
  if (result === undefined) throw new Refusal('provider_unavailable');
  return result;
}

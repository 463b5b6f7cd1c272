import type { CallableName, CallInput, CallOutput } from '@ayari/domain/contract';
import type { Failure } from '@ayari/domain/errors';
import { SECOND_MS } from '@ayari/domain/time/durations';
import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';
import type { CallResult } from '../types/callResult';
import { getFirebase } from './firebase';
import { getSetup } from './setup';

const CALL_TIMEOUT_MS = 25 * SECOND_MS;
/** A 200 kB photo takes most of a minute on a 2G uplink. */
const UPLOAD_TIMEOUT_MS = 90 * SECOND_MS;

/** Only a refusal proves that nothing happened. After any other error the call may have run. */
function toFailure(error: unknown): Failure {
  const isRefusal =
    error instanceof FunctionsError && error.code === 'functions/failed-precondition';
  if (!isRefusal) return { code: 'outcome_unknown', params: {} };
  const refusal = error.details as Failure;
  // If the SDK cannot refresh an expired token, it sends the call without one.
  const hasRefreshFailed =
    refusal.code === 'unauthenticated' && getFirebase().auth.currentUser !== null;
  return hasRefreshFailed ? { code: 'offline', params: {} } : refusal;
}

export async function callFunction<Name extends CallableName>(
  name: Name,
  input: CallInput<Name>,
  requestId: string,
): Promise<CallResult<CallOutput<Name>>> {
  const callable = httpsCallableFromURL<unknown, CallOutput<Name>>(
    getFirebase().functions,
    `${getSetup().config.functionsUrl}/${name}`,
    { timeout: name === 'uploadPhoto' ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS },
  );
  try {
    const { data } = await callable({ request_id: requestId, input });
    return { ok: true, output: data };
  } catch (error) {
    return { ok: false, failure: toFailure(error) };
  }
}

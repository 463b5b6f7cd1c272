import {
  contract,
  type CallableName,
  type CallInput,
  type CallOutput,
} from '@ayari/domain/contract';
import type { CallableKind } from '@ayari/domain/callables';
import { DAY_MS } from '@ayari/domain/time/durations';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { callFunction } from '../services/calls';
import { restartBackendConnection } from '../services/connection';
import { getNowMs } from '../services/setup';
import type { CallResult } from '../types/callResult';
import { selectIsOffline } from './slices/connection';
import type { AppThunk } from './store';
import { defineStoredValue, selectStoredValue, updateStoredValue } from './storedValues';

/** A command that was sent and is not known to have succeeded. */
interface OpenRequest {
  fingerprint: string;
  requestId: string;
  isPayment: boolean;
  expiresAtMs: number;
}

const OPEN_REQUEST_LIFETIME_MS = DAY_MS;
const MAX_OPEN_REQUESTS = 100;

const openRequests = defineStoredValue<OpenRequest[]>('openRequests', []);

/** The same command with the same input gets the same id until it succeeds, across restarts. */
function openRequest(fingerprint: string, isPayment: boolean): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const nowMs = getNowMs();
    const requests = selectStoredValue(getState(), openRequests).filter(
      (request) => request.expiresAtMs > nowMs,
    );
    const existing = requests.find((request) => request.fingerprint === fingerprint);
    if (existing) return existing.requestId;
    const expiresAtMs = nowMs + OPEN_REQUEST_LIFETIME_MS;
    const created = { fingerprint, isPayment, requestId: randomUUID(), expiresAtMs };
    await dispatch(
      updateStoredValue(openRequests, () => [created, ...requests].slice(0, MAX_OPEN_REQUESTS)),
    );
    return created.requestId;
  };
}

/**
 * Another payment keeps its id, so that retrying it never pays twice. Any other command loses its
 * id: this success may have undone it, and its replay would then skip a change that the user asks for.
 */
function closeRequest(fingerprint: string) {
  return updateStoredValue(openRequests, (requests) =>
    requests.filter((request) => request.isPayment && request.fingerprint !== fingerprint),
  );
}

export function sendCommand<Name extends CallableName>(
  name: Name,
  input: CallInput<Name>,
): AppThunk<Promise<CallResult<CallOutput<Name>>>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) return { ok: false, failure: { code: 'offline', params: {} } };
    const kind: CallableKind = contract[name].kind;
    if (kind === 'query' || kind === 'public') return callFunction(name, input, randomUUID());

    const fingerprint = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      JSON.stringify([name, input]),
    );
    const requestId = await dispatch(openRequest(fingerprint, kind === 'payment'));
    const result = await callFunction(name, input, requestId);
    if (result.ok) await dispatch(closeRequest(fingerprint));
    // A lost call suggests a dead connection, which a new stream confirms or rules out.
    else if (result.failure.code === 'outcome_unknown') void restartBackendConnection();
    return result;
  };
}

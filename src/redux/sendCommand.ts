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
  name: CallableName;
  fingerprint: string;
  requestId: string;
  expiresAtMs: number;
}

const OPEN_REQUEST_LIFETIME_MS = DAY_MS;
const MAX_OPEN_REQUESTS = 100;

/** The app also sends these by itself, and none of them undoes another command. */
const BACKGROUND_COMMANDS: CallableName[] = ['setLanguage', 'uploadPhoto', 'verifyBoardingCode'];

const openRequests = defineStoredValue<OpenRequest[]>('openRequests', []);

/** The same command with the same input gets the same id until it succeeds, across restarts. */
function openRequest(
  name: CallableName,
  fingerprint: string,
): AppThunk<Promise<{ requestId: string; isSaved: boolean }>> {
  return async (dispatch, getState) => {
    const nowMs = getNowMs();
    const requests = selectStoredValue(getState(), openRequests).filter(
      (request) => request.expiresAtMs > nowMs,
    );
    const existing = requests.find((request) => request.fingerprint === fingerprint);
    const others = requests.filter((request) => request !== existing);
    const requestId = existing?.requestId ?? randomUUID();
    const opened = { name, fingerprint, requestId, expiresAtMs: nowMs + OPEN_REQUEST_LIFETIME_MS };
    const isSaved = await dispatch(
      updateStoredValue(openRequests, () => [opened, ...others].slice(0, MAX_OPEN_REQUESTS)),
    );
    return { requestId, isSaved };
  };
}

/**
 * Another payment keeps its id, so that retrying it never pays twice. Any other command loses its id
 * if this success may have undone it, because its replay would skip a change that the user asks for.
 */
function closeRequest(name: CallableName, fingerprint: string) {
  function keepsId(request: OpenRequest): boolean {
    if (request.fingerprint === fingerprint) return false;
    if (contract[request.name].kind === 'payment') return true;
    return BACKGROUND_COMMANDS.includes(name) && request.name !== name;
  }
  return updateStoredValue(openRequests, (requests) => requests.filter(keepsId));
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
    const { requestId, isSaved } = await dispatch(openRequest(name, fingerprint));
    // Without its id on disk, a retry after a restart would pay twice.
    if (kind === 'payment' && !isSaved) {
      return { ok: false, failure: { code: 'storage_full', params: {} } };
    }
    const result = await callFunction(name, input, requestId);
    if (result.ok) await dispatch(closeRequest(name, fingerprint));
    // A lost call suggests a dead connection, which a new stream confirms or rules out.
    else if (result.failure.code === 'outcome_unknown') void restartBackendConnection();
    return result;
  };
}

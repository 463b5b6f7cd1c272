import { EventEmitter } from 'node:events';

import type { CallableName } from '@ayari/domain/contract';
import type { Failure } from '@ayari/domain/errors';

/** As a callable's response, makes the call fail with `code`. */
export class CallFailure {
  readonly failure: Failure;

  constructor(code: Failure['code'], params: Failure['params'] = {}) {
    this.failure = { code, params };
  }
}

/** Each is an output, a `CallFailure`, or a (possibly async) function from the input to either. */
export type Responses = Partial<Record<CallableName, unknown>>;

function createBackendState() {
  return {
    uid: null as string | null,
    isOnline: true,
    locales: [{ languageCode: 'en', languageTag: 'en-NG', regionCode: 'NG' }],
    /** Keyed by path. */
    documents: {} as Record<string, object | undefined>,
    responses: {} as Responses,
    calls: [] as { name: CallableName; input: unknown; requestId: string }[],
    /** Emits `auth`, `network` and `documents`. */
    events: new EventEmitter().setMaxListeners(0),
  };
}

/** What the mocked services answer from, and what they record. It is reset before each test. */
export const backend = createBackendState();

export function resetBackend(): void {
  Object.assign(backend, createBackendState());
}

/** Calls `listener` once, asynchronously, and then on each `eventName`. */
export function subscribeToBackend(eventName: string, listener: () => void): () => void {
  const { events } = backend;
  events.on(eventName, listener);
  void Promise.resolve().then(() => events.listeners(eventName).includes(listener) && listener());
  return () => void events.off(eventName, listener);
}

export function writeDocuments(documents: Record<string, object | undefined>): void {
  Object.assign(backend.documents, documents);
  backend.events.emit('documents');
}

export function listCallInputs(name: CallableName): unknown[] {
  return backend.calls.filter((call) => call.name === name).map((call) => call.input);
}

import { backend, CallFailure, subscribeToBackend } from './backend';

async function setAuthUid(uid: string | null): Promise<void> {
  backend.uid = uid;
  backend.events.emit('auth');
}

/** A token signs in as the uid that equals it. */
export const authMock = {
  watchAuthUid: (onChange) => subscribeToBackend('auth', () => onChange(backend.uid)),
  getAuthDisplayName: jest.fn((): string | null => null),
  signInWithToken: jest.fn(setAuthUid),
  signInWithGoogle: jest.fn(setAuthUid),
  signOutUser: jest.fn(() => setAuthUid(null)),
};

export const callsMock = {
  async callFunction(name, input, requestId) {
    backend.calls.push({ name, input, requestId });
    const response = backend.responses[name];
    if (response === undefined) throw new Error(`The test gave no response for ${name}.`);
    const output = await (typeof response === 'function' ? response(input) : response);
    return output instanceof CallFailure
      ? { ok: false, failure: output.failure }
      : { ok: true, output };
  },
};

const watchIsOnline = (onChange) => subscribeToBackend('network', () => onChange(backend.isOnline));

export const connectionMock = {
  watchNetwork: watchIsOnline,
  watchBackend: (_uid, onChange) => watchIsOnline(onChange),
  restartBackendConnection: jest.fn(async () => {}),
};

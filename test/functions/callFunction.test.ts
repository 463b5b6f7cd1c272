import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { expect, test, vi } from 'vitest';

import { callFunction } from '../../src/services/calls';

// The app's side of a call, with the real Functions SDK and a mocked network.

vi.mock('../../src/services/firebase', () => ({ getFirebase: () => clients }));
vi.mock('../../src/services/setup', () => ({
  getSetup: () => ({ config: { functionsUrl: 'http://127.0.0.1' } }),
}));

const fetchMock = vi.fn();
vi.stubGlobal('fetch', fetchMock);
const clients = {
  functions: getFunctions(initializeApp({ projectId: 'demo-calls' })),
  auth: { currentUser: { uid: 'user1' } },
};

function mockRefusal(details: object): void {
  const error = { status: 'FAILED_PRECONDITION', message: 'Refused', details };
  fetchMock.mockResolvedValue(Response.json({ error }, { status: 400 }));
}

const sendCall = () => callFunction('setLanguage', { language: 'fr' }, 'request1');

test('a refusal keeps its code and parameters', async () => {
  const failure = { code: 'too_many_cars', params: { max: 20 } };
  mockRefusal(failure);
  expect(await sendCall()).toEqual({ ok: false, failure });
});

test('a lost connection is an unknown outcome', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  expect(await sendCall()).toMatchObject({ failure: { code: 'outcome_unknown' } });
});

test('a signed-in user whose call went without a token is not told to sign in', async () => {
  mockRefusal({ code: 'unauthenticated', params: {} });
  expect(await sendCall()).toMatchObject({ failure: { code: 'offline' } });
});

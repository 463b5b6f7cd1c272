import { act, renderHook, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createGoogleSignInHook } from '../../src/hooks/accounts/createGoogleSignInHook';

// expo-auth-session itself runs: only the system browser and the token endpoint are mocked.
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ createURL: () => 'ayari://' }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async () => 'challenge',
}));

function mockRedirect(query: string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `ayari://oauthredirect?${query}&state=${new URL(url).searchParams.get('state')}`,
  }));
}

async function requestIdToken() {
  const { result } = renderHook(createGoogleSignInHook('client1'));
  await waitFor(() => expect(result.current.isReady).toBe(true));
  let outcome;
  await act(async () => {
    outcome = await result.current.requestIdToken().catch((error) => error);
  });
  return outcome;
}

beforeEach(() => {
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('Network request failed'));
});

test('exchanges the authorization code, with its verifier, for an ID token', async () => {
  mockRedirect('code=code1');
  const body = { access_token: 'access1', id_token: 'idToken1' };
  jest.mocked(fetch).mockResolvedValue({
    ok: true,
    headers: new Map([['content-type', 'application/json']]),
    json: async () => body,
  });

  expect(await requestIdToken()).toBe('idToken1');
  expect(
    Object.fromEntries(new URLSearchParams(jest.mocked(fetch).mock.calls[0][1].body)),
  ).toMatchObject({
    client_id: 'client1',
    code: 'code1',
    code_verifier: expect.stringMatching(/.{43}/),
  });
});

test('rejects when the exchange fails', async () => {
  mockRedirect('code=code1');
  expect(await requestIdToken()).toMatchObject({ message: 'Network request failed' });
});

test('rejects when Google answers with an error', async () => {
  mockRedirect('error=server_error');
  expect(await requestIdToken()).toMatchObject({ message: expect.stringContaining('type=error') });
});

test('resolves with null when the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });
  expect(await requestIdToken()).toBeNull();
});

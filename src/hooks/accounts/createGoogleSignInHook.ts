import { exchangeCodeAsync, type AuthRequest } from 'expo-auth-session';
import { discovery, useIdTokenAuthRequest } from 'expo-auth-session/providers/google';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { GoogleSignIn } from '../../types/setup';

async function exchangeCode(request: AuthRequest, code: string): Promise<string | undefined> {
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const extraParams = { code_verifier: codeVerifier };
  const tokens = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery);
  return tokens.idToken;
}

/** A factory, because the library's hook throws during render if it has no client id. */
export function createGoogleSignInHook(clientId: string): () => GoogleSignIn {
  // In a browser, Google redirects its pop-up to this app, which passes the result to the opener.
  maybeCompleteAuthSession();

  return function useGoogleSignIn() {
    const [request, , promptAsync] = useIdTokenAuthRequest({
      clientId,
      selectAccount: true,
      // The library's own exchange never reports a failure.
      shouldAutoExchangeCode: false,
    });

    async function requestIdToken(): Promise<string | null> {
      if (!request) throw new Error('requestIdToken was called while isReady=false');
      const result = await promptAsync();
      if (result.type === 'cancel' || result.type === 'dismiss') return null;
      if (result.type !== 'success')
        throw new Error(`Google sign-in ended with type=${result.type}`);
      // A browser receives the ID token directly. A phone receives an authorization code.
      const { code, id_token } = result.params;
      const idToken = code ? await exchangeCode(request, code) : id_token;
      if (!idToken) throw new Error('The Google response has no id_token');
      return idToken;
    }

    return { isReady: request !== null, requestIdToken };
  };
}

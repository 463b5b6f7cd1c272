import type { GoogleSignIn } from '../../src/types/setup';
import { getPanelState, refreshPanelState } from '../panel/panelClient';

/** The Auth emulator accepts a token's claims, as JSON, in place of a signed Google ID token. */
const ID_TOKEN = JSON.stringify({
  sub: 'local-google-account',
  name: 'Zainab Yusuf',
  email: 'zainab@example.com',
  email_verified: true,
});

async function requestIdToken(): Promise<string | null> {
  await refreshPanelState();
  const behavior = getPanelState()?.standIns.find(({ name }) => name === 'googleSignIn')?.behavior;
  if (behavior === 'fail') throw new Error('The googleSignIn behavior is "fail".');
  return behavior === 'dismiss' ? null : ID_TOKEN;
}

export function useLocalGoogleSignIn(): GoogleSignIn {
  return { isReady: true, requestIdToken };
}

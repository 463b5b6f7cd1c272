import type { PushNotifier } from '@ayari/domain/notices/pushNotifier';
import type { ComponentType } from 'react';
import type { FirebaseClients } from '../services/firebase';

export interface AppConfig {
  firebase: { apiKey: string; authDomain: string; projectId: string; appId: string };
  /** The origin and path under which the functions live, without a trailing slash. */
  functionsUrl: string;
  supportEmail: string;
}

export interface GoogleSignIn {
  isReady: boolean;
  /** Resolves with a Google ID token, or with `null` if the user dismissed the prompt. */
  requestIdToken: () => Promise<string | null>;
}

/** Everything that differs between the production entry and the development entry. */
export interface AppSetup {
  config: AppConfig;
  /** Runs once, before the clients are first used. */
  connectFirebase?: (clients: FirebaseClients) => void;
  /** Defaults to the device's clock. `subscribe` reports a jump in time. */
  clock?: { now: () => number; subscribe?: (onChange: () => void) => () => void };
  /** Without it, the Google button is not shown. */
  useGoogleSignIn?: () => GoogleSignIn;
  pushNotifier?: Pick<PushNotifier, 'register'>;
  /** Rendered above the navigator, inside every provider. */
  Overlay?: ComponentType;
}

import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createGoogleSignInHook } from './src/hooks/accounts/createGoogleSignInHook';
import { readConfig } from './src/services/config';
import { readGoogleClientId } from './src/services/googleClientId';

const googleClientId = readGoogleClientId();

registerRootComponent(
  createApp({
    config: readConfig(),
    useGoogleSignIn: googleClientId ? createGoogleSignInHook(googleClientId) : undefined,
  }),
);

import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { createApp } from '../../App';
import { signInWithToken } from '../../src/services/auth';
import { getFunctionsUrl, PROJECT_ID } from '../localProject';
import { DevPanel } from '../panel/DevPanel';
import { pollPanelState, refreshPanelState } from '../panel/panelClient';
import { appClock } from '../standIns/clockClient';
import { useLocalGoogleSignIn } from '../standIns/googleSignIn';
import { appPushNotifier } from '../standIns/pushClient';
import { EMULATOR_HOST, EMULATOR_PORTS } from './endpoints';

const { hasDevPanel = true, hasPush = true } = globalThis.ayariTestSettings ?? {};

const App = createApp({
  config: {
    firebase: { apiKey: 'local', appId: 'local', authDomain: 'localhost', projectId: PROJECT_ID },
    functionsUrl: getFunctionsUrl(EMULATOR_HOST, EMULATOR_PORTS),
    supportEmail: 'support@ayari.example',
  },
  connectFirebase({ auth, firestore }) {
    connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  },
  clock: appClock,
  useGoogleSignIn: useLocalGoogleSignIn,
  pushNotifier: hasPush ? appPushNotifier : undefined,
  Overlay: hasDevPanel ? DevPanel : undefined,
});

globalThis.ayariTestActions = { signInWithToken, refreshPanelState };
void pollPanelState();
registerRootComponent(App);

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getNetworkPorts, LOOPBACK_HOST } from '../localProject';

/** The emulators run on the machine that served the bundle. */
function getBundlerHost(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return host === undefined || host === 'localhost' ? LOOPBACK_HOST : host;
}

export const EMULATOR_HOST = getBundlerHost();
export const EMULATOR_PORTS = getNetworkPorts(
  globalThis.ayariTestSettings?.portOffset ?? Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0),
);

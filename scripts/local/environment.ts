import path from 'node:path';

import { getFunctionsUrl, getNetworkPorts, LOOPBACK_HOST } from '../../dev/localProject';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');

/** Tests erase their emulators' data, so they never share a port or a file with `npm run dev`. */
const PURPOSE_PORT_OFFSETS = { dev: 0, test: 300 };
const MAX_PORT_OFFSET = 200;

/** Stops telemetry, update checks and the Admin SDK's probe of the cloud metadata address. */
export const OFFLINE_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

function readPortOffset(): number {
  const text = process.env.AYARI_PORT_OFFSET ?? '0';
  const offset = Number(text);
  if (offset % 10 !== 0 || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(
      `AYARI_PORT_OFFSET must be a multiple of 10 from 0 to ${MAX_PORT_OFFSET}, but is "${text}".`,
    );
  }
  return offset;
}

/**
 * The ports, directories and environment variables of one set of emulators.
 * `publicHost` is the address at which the app's device reaches this machine.
 */
export function getEnvironment(
  purpose: keyof typeof PURPOSE_PORT_OFFSETS,
  publicHost = LOOPBACK_HOST,
) {
  const name = `${purpose}-${readPortOffset()}`;
  const portOffset = PURPOSE_PORT_OFFSETS[purpose] + readPortOffset();
  const ports = getNetworkPorts(portOffset);
  const stateDirectory = path.join(ROOT_DIRECTORY, '.local', name);
  return {
    name,
    portOffset,
    ports,
    stateDirectory,
    standInDirectory: path.join(stateDirectory, 'standIns'),
    controlUrl: `http://${LOOPBACK_HOST}:${ports.control}`,
    functionsUrl: getFunctionsUrl(publicHost, ports),
    variables: {
      ...OFFLINE_VARIABLES,
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    },
  };
}

export type Environment = ReturnType<typeof getEnvironment>;

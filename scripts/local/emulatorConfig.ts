import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../dev/localProject';
import devConfig from '../../firebase.dev.json';
import { getDevFunctionsDirectory } from './devFunctions';
import { OFFLINE_VARIABLES, ROOT_DIRECTORY, type Environment } from './environment';

/** The simulation, the stress tests and the benchmarks need more than 1 GB of heap. */
const JVM_OPTIONS = '-Xmx4g -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/**
 * Writes firebase.dev.json into the state directory with the ports of `environment`, since the
 * CLI takes ports only from its config file. Returns the variables to run the CLI with.
 */
export async function writeEmulatorConfig(environment: Environment, host: string) {
  const { ports, stateDirectory } = environment;
  await writeJson(path.join(stateDirectory, 'firebase.json'), {
    firestore: { rules: path.join(ROOT_DIRECTORY, devConfig.firestore.rules) },
    functions: {
      ...devConfig.functions,
      source: path.relative(stateDirectory, getDevFunctionsDirectory(environment)),
    },
    emulators: {
      ...devConfig.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
    },
  });

  // A private CLI profile holds no login, and a recent `motd.fetched` skips the daily download.
  const profileDirectory = path.join(stateDirectory, 'cliProfile');
  await writeJson(path.join(profileDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  // The hub's locator file is named after the project, which every environment shares.
  const temporaryDirectory = path.join(tmpdir(), `ayari-${environment.name}`);
  await mkdir(temporaryDirectory, { recursive: true });

  return {
    ...OFFLINE_VARIABLES,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '90',
    JAVA_TOOL_OPTIONS: `${JVM_OPTIONS} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: profileDirectory,
  };
}

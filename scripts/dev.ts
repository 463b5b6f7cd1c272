import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST } from '../dev/localProject';
import { seedSamples } from '../dev/samples/seedSamples';
import { createFileStore } from '../dev/standIns/fileStore';
import { startEmulators } from './local/emulators';
import { DEV_APP_DIRECTORY, getEnvironment, type Environment } from './local/environment';
import { assertPortsFree } from './local/prerequisites';
import { runProgram } from './local/runProgram';
import { runScript, type Script } from './local/runScript';
import { sendRequest } from './local/sendRequest';

const SWEEP_INTERVAL_MS = 5000;
const ALL_INTERFACES_HOST = '0.0.0.0';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((info) => info?.family === 'IPv4' && !info.internal);
  if (!lanAddress) throw new Error('No network interface has an IPv4 address. Connect to Wi-Fi.');
  return lanAddress.address;
}

/** The emulator never fires scheduled functions. */
async function runSweepsPeriodically(script: Script, environment: Environment): Promise<void> {
  while (!script.signal.aborted) {
    await sendRequest('POST', `${environment.functionsUrl}/runSweepsNow`).catch((error: Error) => {
      if (!script.signal.aborted)
        console.warn(`The sweep failed and will be retried: ${error.message}`);
    });
    await sleep(SWEEP_INTERVAL_MS);
  }
}

function runBundler(script: Script, environment: Environment, isForPhone: boolean): Promise<void> {
  const args = ['start', '--go', isForPhone ? '--lan' : '--localhost'];
  return runProgram(script, 'expo', [...args, '--port', String(environment.ports.web)], {
    cwd: DEV_APP_DIRECTORY,
    variables: {
      EXPO_PUBLIC_PORT_OFFSET: String(environment.portOffset),
      // Expo otherwise announces itself to the local network.
      EXPO_UNSTABLE_BONJOUR: '0',
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  });
}

void runScript(async (script) => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
  const environment = getEnvironment('dev', values.phone ? getLanAddress() : LOOPBACK_HOST);
  Object.assign(process.env, environment.variables);
  await assertPortsFree(environment.ports);

  const dataDirectory = path.join(environment.stateDirectory, 'data');
  let hasSamples = existsSync(dataDirectory);
  // Discards the export of an interrupted first start, so that the next start seeds again.
  script.addCleanup(async () => {
    if (!hasSamples) await rm(dataDirectory, { recursive: true, force: true });
  });
  const emulators = await startEmulators(script, environment, {
    hasFunctions: true,
    host: values.phone ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
    dataDirectory,
  });
  if (!hasSamples) {
    await rm(environment.standInDirectory, { recursive: true, force: true });
    await seedSamples(createFileStore(environment.standInDirectory));
    hasSamples = true;
  }
  script.addCleanup(() => console.log('\nSaving the data and stopping the emulators.'));
  await emulators.watchFunctions();

  console.log(`\nAyari: http://localhost:${environment.ports.web}`);
  console.log('The Dev tab at the edge of the screen lists sample people and sign-in codes.\n');
  if (values.phone) {
    console.warn('The emulators have no passwords and are now open to your whole network.\n');
  }
  await Promise.race([
    runBundler(script, environment, values.phone),
    runSweepsPeriodically(script, environment),
    emulators.throwOnExit(),
  ]);
});

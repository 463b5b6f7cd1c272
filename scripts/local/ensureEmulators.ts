import type { EmulatorStatus } from './controlServer';
import { startEmulators } from './emulators';
import type { Environment } from './environment';
import type { Script } from './runScript';
import { sendRequest } from './sendRequest';

async function getEmulatorStatus(environment: Environment): Promise<EmulatorStatus | undefined> {
  const response = await fetch(`${environment.controlUrl}/status`).catch(() => undefined);
  return (await response?.json()) as EmulatorStatus | undefined;
}

/** Reuses the emulators of `npm run emulators`, or else starts a set. */
export async function ensureEmulators(
  script: Script,
  environment: Environment,
  needsFunctions: boolean,
) {
  const status = await getEmulatorStatus(environment);
  if (status?.stateDirectory !== environment.stateDirectory) {
    await startEmulators(script, environment, { hasFunctions: needsFunctions });
  } else if (needsFunctions) {
    if (!status.hasFunctions) {
      throw new Error('The browser needs "npm run emulators" without --firestore-only.');
    }
    await sendRequest('POST', `${environment.controlUrl}/reload`);
  }
}

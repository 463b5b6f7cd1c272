import { rm } from 'node:fs/promises';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../../dev/localProject';
import { createLocalServer } from '../../../dev/localServer';
import { createMovableClock } from '../../../dev/standIns/clock';
import { createFileStore } from '../../../dev/standIns/fileStore';
import { getEnvironment } from '../../../scripts/local/environment';
import { sendRequest } from '../../../scripts/local/sendRequest';
import { addTestHelpers, clearFirestore } from '../../support/serverHelpers';

const app = initializeApp({ projectId: PROJECT_ID });

function clearAuth(): Promise<void> {
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  return sendRequest('DELETE', `${origin}/emulator/v1/projects/${PROJECT_ID}/accounts`);
}

/** Empties the project and the stand-ins that the app under test uses, and connects to them. */
export async function connectAppServer() {
  const { standInDirectory, functionsUrl } = getEnvironment('test');
  await Promise.all([
    clearAuth(),
    clearFirestore(PROJECT_ID),
    rm(standInDirectory, { recursive: true, force: true }),
  ]);

  const store = createFileStore(standInDirectory);
  return {
    ...addTestHelpers(createLocalServer(getFirestore(app), store, createMovableClock(store))),
    functionsUrl,
    createCustomToken: (uid: string) => getAuth(app).createCustomToken(uid),
  };
}

export type AppServer = Awaited<ReturnType<typeof connectAppServer>>;

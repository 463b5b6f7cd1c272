import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDocFromCache,
  getDocFromServer,
  initializeFirestore,
} from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';

import { FIRESTORE_SETTINGS } from '../../src/services/firestoreSettings';
import { setUpRules } from '../support/rules';

const { server } = setUpRules();

function connectWithAppSettings(uid: string) {
  const app = initializeApp({ projectId: server.projectId }, 'clientCache');
  onTestFinished(() => deleteApp(app));
  const db = initializeFirestore(app, FIRESTORE_SETTINGS);
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  connectFirestoreEmulator(db, hostname, Number(port), { mockUserToken: { sub: uid } });
  return db;
}

// The rules do not apply to the cache, which outlives a sign-out.
test('the cache keeps no document that has no listener', async () => {
  const user = await server.createUser();
  const reference = doc(connectWithAppSettings(user.id), 'users', user.id);
  expect((await getDocFromServer(reference)).exists()).toBe(true);

  await expect(getDocFromCache(reference)).rejects.toMatchObject({ code: 'unavailable' });
});

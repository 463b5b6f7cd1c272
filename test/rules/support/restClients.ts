import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore/lite';

export type SendRequest = (db: Firestore) => Promise<unknown>;

/** Replaces the rules of an emulator project, and throws if they do not compile. */
export async function loadRules(projectId: string, rules: string): Promise<void> {
  await initializeTestEnvironment({ projectId, firestore: { rules } });
}

/**
 * Sends requests that the rules apply to. The Lite SDK makes one HTTP request for each, whereas the
 * full SDK reopens its stream after every refused write.
 */
export function createRestClients(projectId: string) {
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  const clients = new Map<string | null, Firestore>();
  setLogLevel('silent');

  function createClient(uid: string | null): Firestore {
    const db = getFirestore(initializeApp({ projectId }, randomUUID()));
    connectFirestoreEmulator(
      db,
      hostname,
      Number(port),
      uid ? { mockUserToken: { sub: uid } } : {},
    );
    clients.set(uid, db);
    return db;
  }

  /** A null `uid` is signed out. Any error other than a refusal by the rules is rethrown. */
  async function isRequestAllowed(uid: string | null, sendRequest: SendRequest): Promise<boolean> {
    try {
      await sendRequest(clients.get(uid) ?? createClient(uid));
      return true;
    } catch (error) {
      if ((error as FirestoreError).code === 'permission-denied') return false;
      throw error;
    }
  }

  return { isRequestAllowed };
}

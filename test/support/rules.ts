import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { encodeTimestamps } from '@ayari/domain/timestamps';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { Firestore as AdminFirestore } from 'firebase-admin/firestore';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { createLocalServer } from '../../dev/localServer';
import { createMovableClock } from '../../dev/standIns/clock';
import { createMemoryStore } from '../../dev/standIns/store';
import { addTestHelpers } from './serverHelpers';

/**
 * Loads firestore.rules into a project for the calling test file, which is emptied after each test.
 * The clock is the real one, because rules compare against `request.time`.
 */
export function setUpRules() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const db = new AdminFirestore({ projectId });
  const store = createMemoryStore();
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => Promise.all([environment.cleanup(), db.terminate()]));

  return {
    /** The real handlers and the test helpers, which bypass the rules. */
    server: addTestHelpers(createLocalServer(db, store, createMovableClock(store))),

    /** A web SDK client that the rules apply to. A null `uid` is signed out. */
    connectAs(uid: string | null): Firestore {
      const context =
        uid === null ? environment.unauthenticatedContext() : environment.authenticatedContext(uid);
      return context.firestore() as unknown as Firestore;
    },

    /** Writes documents keyed by path, bypassing the rules. */
    async seedDocuments(documents: Record<string, object>): Promise<void> {
      await Promise.all(
        Object.entries(documents).map(([path, fields]) =>
          db.doc(path).set(encodeTimestamps(fields)),
        ),
      );
    },
  };
}

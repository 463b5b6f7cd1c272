import { readFileSync } from 'node:fs';

import { encodeTimestamps } from '@ayari/domain/timestamps';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { createTestProject } from './testProject';

/**
 * Loads firestore.rules into a project for the calling test file, which is emptied after each test.
 * The clock is the real one, because rules compare against `request.time`.
 */
export function setUpRules() {
  const { server, indexCheck, closeProject } = createTestProject(Date.now);
  const { db, projectId } = server;
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => Promise.all([environment.cleanup(), closeProject()]));

  return {
    /** The real handlers and the test helpers, which bypass the rules. */
    server,
    indexCheck,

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

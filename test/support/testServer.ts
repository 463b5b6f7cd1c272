import { randomUUID } from 'node:crypto';

import { Firestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';

import { createLocalServer } from '../../dev/localServer';
import { createMovableClock } from '../../dev/standIns/clock';
import { createMemoryStore } from '../../dev/standIns/store';
import { createDocumentCounter } from './documentCounter';
import { addTestHelpers, clearFirestore } from './serverHelpers';
import { START_MS } from './startTime';

/**
 * A server with its own empty Firestore project, in-memory stand-ins and a stopped clock.
 * Call it in a test or in `beforeEach`: the project is erased when that test finishes.
 */
export function createTestServer({ nowMs = START_MS } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const { settings, countDocuments } = createDocumentCounter();
  const db = new Firestore({ projectId, ...settings });
  onTestFinished(async () => {
    await db.terminate();
    await clearFirestore(projectId);
  });

  const store = createMemoryStore();
  const clock = createMovableClock(store, () => nowMs);
  return { ...addTestHelpers(createLocalServer(db, store, clock)), projectId, countDocuments };
}

export type TestServer = ReturnType<typeof createTestServer>;

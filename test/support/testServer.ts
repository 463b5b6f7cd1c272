import { onTestFinished } from 'vitest';

import { START_MS } from './startTime';
import { createTestProject } from './testProject';

/**
 * A server with its own empty Firestore project, in-memory stand-ins and a stopped clock.
 * Call it in a test or in `beforeEach`: the project is erased when that test finishes.
 */
export function createTestServer({ nowMs = START_MS } = {}) {
  const { server, closeProject } = createTestProject(() => nowMs);
  onTestFinished(closeProject);
  return server;
}

export type TestServer = ReturnType<typeof createTestServer>;

import { defineConfig } from 'vitest/config';

import { getEnvironment } from './scripts/local/environment';

/** Contended transactions wait up to 30 s for a lock in the Firestore emulator. */
const TIMEOUT_MS = 90_000;

export default defineConfig({
  test: {
    projects: ['domain', 'functions', 'rules', 'mutation', 'stress'].map((name) => ({
      test: {
        name,
        include: [`test/${name}/**/*.test.ts`],
        env: getEnvironment('test').variables,
        testTimeout: TIMEOUT_MS,
        hookTimeout: TIMEOUT_MS,
      },
    })),
    // More than a small machine has cores: these tests mostly wait for the emulator.
    maxWorkers: 3,
    silent: 'passed-only',
  },
});

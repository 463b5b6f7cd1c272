import { test } from 'vitest';

import { SWEEP_TIME_LIMIT_MS } from '../../functions/src/sweep';
import { BACKLOG_COLLECTIONS, expectBacklogCleared } from './backlogs';

const OPTIONS = { timeout: 2 * SWEEP_TIME_LIMIT_MS };

test('one run clears 5,000 documents across every swept collection', OPTIONS, () =>
  expectBacklogCleared(BACKLOG_COLLECTIONS, 5000),
);

test('one run completes and pays 5,000 rides on one route', OPTIONS, () =>
  expectBacklogCleared(['rides'], 5000),
);

import { MINUTE_MS } from '@ayari/domain/time/durations';
import { test } from 'vitest';

import { BACKLOG_COLLECTIONS, expectBacklogCleared } from './backlogs';

const OPTIONS = { timeout: 30 * MINUTE_MS };

test('the sweeps clear 5,000 documents across every swept collection', OPTIONS, () =>
  expectBacklogCleared(BACKLOG_COLLECTIONS, 5000),
);

test('the sweeps complete and pay 5,000 rides on one route', OPTIONS, () =>
  expectBacklogCleared(['rides'], 5000),
);

import { MINUTE_MS } from '@ayari/domain/time/durations';
import { vi } from 'vitest';

import { defineRaceTests } from './races';

vi.setConfig({ testTimeout: 5 * MINUTE_MS });

defineRaceTests({ passengerCount: 200, instanceCount: 8, debitCount: 20, roundCount: 10 });

import { HOUR_MS } from '@ayari/domain/time/durations';
import { afterEach, expect, test, vi } from 'vitest';

import { FEATURES } from '../../functions/src/features';
import { SWEEP_TIME_LIMIT_MS } from '../../functions/src/sweep';
import { BACKLOG_COLLECTIONS, expectBacklogCleared } from '../stress/backlogs';
import { createTestServer } from '../support/testServer';

afterEach(() => vi.restoreAllMocks());

test('every swept collection has a backlog scenario', () => {
  const collections = FEATURES.flatMap(({ sweeps = [] }) =>
    sweeps.map((sweep) => sweep.collection),
  );
  expect(new Set(BACKLOG_COLLECTIONS)).toEqual(new Set(collections));
});

test('a malformed document blocks no sweep', () => expectBacklogCleared(BACKLOG_COLLECTIONS, 20));

test('one run completes more than a page of rides on one route', () =>
  expectBacklogCleared(['rides'], 55));

test('a run stops between the documents of one user at its time limit', async () => {
  const server = createTestServer();
  const { id } = await server.createUser();
  server.setBehavior('paymentGateway', 'stay_pending');
  for (const amount of [1000, 2000]) await server.call(id, 'topUp', { amount, currency: 'NGN' });
  server.clock.advanceTime(HOUR_MS);
  const getElapsedMs = vi.spyOn(performance, 'now').mockReturnValue(0);
  vi.spyOn(server.ports.paymentGateway!, 'getChargeStatus').mockImplementation(async () => {
    getElapsedMs.mockReturnValue(SWEEP_TIME_LIMIT_MS + 1);
    return { state: 'pending' };
  });

  expect(await server.runSweeps()).toEqual({ processedCount: 1, failedCount: 0 });
});

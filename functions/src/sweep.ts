import { MINUTE_MS } from '@ayari/domain/time/durations';
import type { CollectionName, Collections } from '@ayari/domain/collections';
import { getCollection, scanPages } from './core/collections';
import type { Sweep } from './core/feature';
import { logError } from './core/log';
import type { Server } from './core/server';
import { FEATURES } from './features';

/** Cloud Scheduler abandons a run after three minutes, and would then start an overlapping one. */
export const SWEEP_TIMEOUT_MS = 3 * MINUTE_MS;

/** After this long, a run gives each remaining collection one page, and the next run continues. */
export const SWEEP_TIME_LIMIT_MS = SWEEP_TIMEOUT_MS - MINUTE_MS;

export interface SweepCounts {
  processedCount: number;
  failedCount: number;
}

interface SweepRun {
  counts: SweepCounts;
  deadlineMs: number;
}

function groupIdsByLock(sweep: Sweep, page: Collections[CollectionName][]): string[][] {
  const groups = new Map<string, string[]>();
  for (const document of page) {
    const key = sweep.getLockKey?.(document) ?? document.id;
    groups.set(key, [...(groups.get(key) ?? []), document.id]);
  }
  return [...groups.values()];
}

async function processIds(
  server: Server,
  sweep: Sweep,
  ids: string[],
  { counts, deadlineMs }: SweepRun,
) {
  for (const id of ids) {
    try {
      await sweep.process(server, id);
      counts.processedCount += 1;
    } catch (error) {
      // The document stays due for the next run, and the cursor moves past it.
      logError('sweep_failed', error, { collection: sweep.collection, id });
      counts.failedCount += 1;
    }
    // One group can fill a page, and each of its documents can wait for a provider's timeout.
    if (performance.now() > deadlineMs) return;
  }
}

/** Processes every document whose `due_at` has passed, oldest first. */
export async function runSweeps(server: Server): Promise<SweepCounts> {
  const deadlineMs = performance.now() + SWEEP_TIME_LIMIT_MS;
  const counts = { processedCount: 0, failedCount: 0 };
  for (const sweep of FEATURES.flatMap((feature) => feature.sweeps ?? [])) {
    const dueQuery = getCollection(server.db, sweep.collection)
      .where('due_at', '<=', new Date(server.ports.clock.now()))
      .orderBy('due_at');
    for await (const page of scanPages(dueQuery)) {
      const groups = groupIdsByLock(sweep, page);
      await Promise.all(
        groups.map((ids) => processIds(server, sweep, ids, { counts, deadlineMs })),
      );
      // Checked after the page, so that a backlog in one collection never starves the next.
      if (performance.now() > deadlineMs) break;
    }
  }
  return counts;
}

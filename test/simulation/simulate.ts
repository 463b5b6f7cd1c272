import { fork } from 'node:child_process';
import { once } from 'node:events';
import { openSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SECOND_MS } from '@ayari/domain/time/durations';

import { getEnvironment } from '../../scripts/local/environment';
import {
  addCount,
  getSuccessRatio,
  listCoverageGaps,
  sumCounts,
  type Statistics,
} from './statistics';
import type { SeedResult, WorkerInput } from './worker';

const PRINTED_TRACE_LENGTH = 40;

const { values: options } = parseArgs({
  options: {
    'first-seed': { type: 'string', default: '1' },
    seeds: { type: 'string', default: '54' },
    steps: { type: 'string', default: '1300' },
    'shrink-seconds': { type: 'string', default: '300' },
  },
});
const { stateDirectory, variables } = getEnvironment('test');
const statistics: Statistics = {};
const failedSeeds: number[] = [];

function recordResult({ seed, violation, trace, ...result }: SeedResult): void {
  for (const [label, count] of Object.entries(result.statistics))
    addCount(statistics, label, count);
  console.log(
    `Seed ${seed}: ${sumCounts(result.statistics, /^call /)} commands, ${violation ? 'FAILED' : 'passed'}.`,
  );
  if (!violation) return;
  failedSeeds.push(seed);
  console.error([...trace.slice(-PRINTED_TRACE_LENGTH), violation].join('\n'));
  console.error(
    `Repeat it: npm run simulate -- --first-seed ${seed} --seeds 1 --steps ${options.steps}`,
  );
}

async function runWorker(seeds: number[], logDescriptor: number): Promise<void> {
  const input: WorkerInput = {
    seeds,
    stepCount: Number(options.steps),
    shrinkTimeoutMs: Number(options['shrink-seconds']) * SECOND_MS,
  };
  const worker = fork(path.join(__dirname, 'worker.ts'), [JSON.stringify(input)], {
    env: { ...process.env, ...variables },
    stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
  });
  worker.on('message', recordResult);
  const [exitCode] = await once(worker, 'close');
  if (exitCode !== 0) throw new Error(`The worker for seeds [${seeds}] exited with ${exitCode}.`);
}

function printSummary(gaps: string[]): void {
  console.table({
    Commands: sumCounts(statistics, /^call /),
    'Succeeded (%)': Math.round(getSuccessRatio(statistics) * 100),
    'Repeats of a request id': sumCounts(statistics, /^repeat /),
    'Clock, trigger, provider and moderator events': sumCounts(statistics, /^event /),
    'Concurrent steps': sumCounts(statistics, /^step concurrent/),
  });
  console.log(`Failed seeds: ${failedSeeds.join(', ') || 'none'}.`);
  console.log(`Never reached: ${gaps.join(', ') || 'nothing'}.`);
}

async function runSimulation(): Promise<void> {
  console.log(`simulation.log and simulation.json (every count) go to ${stateDirectory}.`);
  const logDescriptor = openSync(path.join(stateDirectory, 'simulation.log'), 'w');
  const seeds = Array.from(
    { length: Number(options.seeds) },
    (_, index) => Number(options['first-seed']) + index,
  );
  // One core is left for the emulator.
  const workerCount = Math.min(seeds.length, Math.max(1, availableParallelism() - 1));
  await Promise.all(
    Array.from({ length: workerCount }, (_, index) =>
      runWorker(
        seeds.filter((seed) => seed % workerCount === index),
        logDescriptor,
      ),
    ),
  );

  const json = JSON.stringify(statistics, Object.keys(statistics).sort(), 2);
  writeFileSync(path.join(stateDirectory, 'simulation.json'), json);
  const gaps = listCoverageGaps(statistics);
  printSummary(gaps);
  // A single seed repeats a failure, and is too short to reach every state.
  const isIncomplete = seeds.length > 1 && gaps.length > 0;
  if (failedSeeds.length > 0 || isIncomplete) process.exitCode = 1;
}

void runSimulation();

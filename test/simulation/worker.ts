import { runSteps, type RunResult } from './runSteps';
import { shrinkFailure } from './shrinkFailure';
import { generateSteps } from './workload/steps';

/** A run mostly waits for the emulator's locks, so one process interleaves several. */
const CONCURRENT_RUN_COUNT = 6;

export interface WorkerInput {
  seeds: number[];
  stepCount: number;
  shrinkTimeoutMs: number;
}

export interface SeedResult extends RunResult {
  seed: number;
}

const { seeds, stepCount, shrinkTimeoutMs }: WorkerInput = JSON.parse(process.argv[2]!);

async function runQueuedSeeds(): Promise<void> {
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    const steps = generateSteps(seed, stepCount);
    let result = await runSteps(steps);
    if (result.violation) result = await shrinkFailure(steps, result, shrinkTimeoutMs);
    process.send!({ ...result, seed } satisfies SeedResult);
  }
}

void Promise.all(Array.from({ length: CONCURRENT_RUN_COUNT }, runQueuedSeeds));

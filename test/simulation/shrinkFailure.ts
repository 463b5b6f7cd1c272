import fc from 'fast-check';

import { runSteps, type RunResult } from './runSteps';
import { MIXED_STEPS, type Step } from './workload/steps';

/** Removes steps while a violation remains, and returns the shortest failing run that it finds. */
export async function shrinkFailure(
  steps: Step[],
  failure: RunResult,
  timeoutMs: number,
  run = runSteps,
): Promise<RunResult> {
  const deadlineMs = performance.now() + timeoutMs;
  const failingSteps = steps.slice(0, failure.startedStepCount);
  let shortestFailure = failure;

  async function isPassing(candidate: Step[]): Promise<boolean> {
    if (candidate === failingSteps) return false;
    if (performance.now() > deadlineMs) return true;
    const result = await run(candidate);
    if (result.violation) shortestFailure = result;
    return !result.violation;
  }

  const property = fc.asyncProperty(fc.array(MIXED_STEPS, { maxLength: steps.length }), isPassing);
  await fc.check(property, { examples: [[failingSteps]], numRuns: 1 });
  return shortestFailure;
}

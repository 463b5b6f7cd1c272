import { MINUTE_MS } from '@ayari/domain/time/durations';
import { afterEach, expect, test, vi } from 'vitest';

import { PLANTED_FAULTS } from '../simulation/plantedFaults';
import { runSteps } from '../simulation/runSteps';
import { shrinkFailure } from '../simulation/shrinkFailure';
import { getSuccessRatio } from '../simulation/statistics';
import { createStepArbitrary, generateSteps, type Step } from '../simulation/workload/steps';

const SEED = 1;

afterEach(() => vi.restoreAllMocks());

test('a short simulation ends with no violation', async () => {
  const { violation, trace, statistics } = await runSteps(generateSteps(SEED, 120));

  expect(violation, trace.join('\n')).toBeUndefined();
  expect(getSuccessRatio(statistics)).toBeGreaterThan(0.5);
});

test.each(PLANTED_FAULTS)('the auditor catches $description', async (fault) => {
  fault.plantFault();

  const { violation } = await runSteps(
    generateSteps(SEED, 60, createStepArbitrary(fault.commandNames)),
  );

  expect(violation).toMatch(fault.expectedViolation);
});

test('a failure shrinks to the commands that cause it', async () => {
  async function failOnBookingAfterTopUp(steps: Step[]) {
    const trace = steps.flat().map(({ name }) => name);
    const violation = /topUp.*bookRide/.test(trace.join()) ? 'Failed' : undefined;
    return { statistics: {}, trace, startedStepCount: steps.length, violation };
  }
  const steps = generateSteps(SEED, 100);
  const failure = await failOnBookingAfterTopUp(steps);

  const { trace } = await shrinkFailure(steps, failure, MINUTE_MS, failOnBookingAfterTopUp);

  expect(trace).toEqual(['topUp', 'bookRide']);
});

import type { CallableName, Contract } from '@ayari/domain/contract';
import fc from 'fast-check';

import { ACCOUNT_GENERATORS } from './accounts';
import { COMMUNITY_GENERATORS } from './community';
import type { CallGenerators } from './context';
import { ENVIRONMENT_EVENTS } from './environment';
import { RENTAL_GENERATORS } from './rentals';
import { RIDE_GENERATORS } from './rides';
import { WALLET_GENERATORS } from './wallet';

export const CALL_GENERATORS: CallGenerators<Contract> = {
  ...ACCOUNT_GENERATORS,
  ...COMMUNITY_GENERATORS,
  ...RENTAL_GENERATORS,
  ...RIDE_GENERATORS,
  ...WALLET_GENERATORS,
};

const DELIVERY_WEIGHTS = {
  once: 66,
  /** The same request id, twice in sequence. */
  repeated: 8,
  /** The same request id, twice at the same time. */
  duplicated: 1,
  other_user: 5,
  corrupted: 4,
  /** Only a call that submits an order crashes. The phone then repeats it. */
  crash_before_provider: 8,
  crash_after_provider: 8,
};

export type Delivery = keyof typeof DELIVERY_WEIGHTS;
export type CommandName = CallableName | keyof typeof ENVIRONMENT_EVENTS;

/** `seed` selects the actor and the input from the state, so a command survives shrinking. */
export interface Command {
  name: CommandName;
  delivery: Delivery;
  seed: number;
}

/** Commands that run at the same time. */
export type Step = Command[];

const DEFINITIONS = { ...CALL_GENERATORS, ...ENVIRONMENT_EVENTS };

/** Commands that tend to contend for the same documents. */
const CONTENTION_GROUPS: CommandName[][] = [
  ['bookRide', 'respondBooking', 'cancelBooking', 'cancelRide', 'editRide', 'withdraw'],
  ['completeRide', 'openDispute', 'acceptDispute', 'confirmTrip', 'cancelRide', 'runSweeps'],
  ['requestRental', 'respondRental', 'cancelRental', 'confirmHandover', 'changeBlockedDates'],
  ['topUp', 'withdraw', 'recharge', 'deleteAccount', 'deliverWebhooks', 'runSweeps'],
  ['bookRide', 'respondRental', 'saveProfile', 'suspendUser', 'correctGender', 'deliverEvents'],
];

function createWeightedArbitrary<Name extends string>(
  names: Name[],
  getWeight: (name: Name) => number,
) {
  return fc.oneof(
    ...names.map((name) => ({ arbitrary: fc.constant(name), weight: getWeight(name) })),
  );
}

export function createStepArbitrary(
  names: CommandName[],
  minLength = 1,
  maxLength = 1,
): fc.Arbitrary<Step> {
  const deliveries = Object.keys(DELIVERY_WEIGHTS) as Delivery[];
  const command = fc.record(
    {
      name: createWeightedArbitrary(names, (name) => DEFINITIONS[name].weight),
      delivery: createWeightedArbitrary(deliveries, (delivery) => DELIVERY_WEIGHTS[delivery]),
      seed: fc.nat(),
    },
    { noNullPrototype: true },
  );
  // A smaller seed is not a simpler command, so shrinking only removes commands.
  return fc.array(fc.noShrink(command), { minLength, maxLength });
}

export const MIXED_STEPS = fc.oneof(
  { arbitrary: createStepArbitrary(Object.keys(DEFINITIONS) as CommandName[]), weight: 95 },
  ...CONTENTION_GROUPS.map((names) => ({ arbitrary: createStepArbitrary(names, 2, 4), weight: 1 })),
);

export function generateSteps(seed: number, stepCount: number, arbitrary = MIXED_STEPS): Step[] {
  return fc.sample(arbitrary, { seed, numRuns: stepCount, unbiased: true });
}

import type { StandInStore, StoreKey } from './store';

const PROVIDER_BEHAVIORS = [
  'succeed',
  'fail',
  'stay_pending',
  'time_out_after_delivery',
  'call_back_twice',
  'never_call_back',
  'wrong_amount',
  'reverse',
] as const;

/** The ways each stand-in can answer, which the dev panel lists. The first is the default. */
export const BEHAVIORS = {
  smsSender: ['succeed', 'fail'],
  googleSignIn: ['succeed', 'dismiss', 'fail'],
  paymentGateway: [...PROVIDER_BEHAVIORS, 'checkout'],
  rechargeProvider: PROVIDER_BEHAVIORS,
} as const;

export type StandInName = keyof typeof BEHAVIORS;
export type Behavior<Name extends StandInName> = (typeof BEHAVIORS)[Name][number];

export const STAND_IN_NAMES = Object.keys(BEHAVIORS) as StandInName[];

function getBehaviorKey<Name extends StandInName>(name: Name): StoreKey<Behavior<Name>> {
  return { name: `${name}Behavior`, initialValue: BEHAVIORS[name][0] };
}

export function getBehavior<Name extends StandInName>(
  store: StandInStore,
  name: Name,
): Behavior<Name> {
  return store.read(getBehaviorKey(name));
}

export function setBehavior<Name extends StandInName>(
  store: StandInStore,
  name: Name,
  behavior: Behavior<Name>,
): void {
  store.write(getBehaviorKey(name), behavior);
}

import type { Trigger } from './core/feature';
import { FEATURES } from './features';
import { propagateUserChange } from './propagateUserChange';

export const TRIGGERS: Record<string, Trigger> = {
  propagateUserChange,
  ...Object.fromEntries(FEATURES.flatMap((feature) => Object.entries(feature.triggers ?? {}))),
};

import type { safetyContract } from '@ayari/domain/safety/contract';
import type { Feature } from '../core/feature';

export const safetyFeature: Feature<keyof typeof safetyContract> = {
  handlers: {},
};

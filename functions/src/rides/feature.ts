import type { rideContract } from '@ayari/domain/rides/contract';
import type { Feature } from '../core/feature';

export const rideFeature: Feature<keyof typeof rideContract> = {
  handlers: {},
};

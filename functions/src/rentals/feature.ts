import type { rentalContract } from '@ayari/domain/rentals/contract';
import type { Feature } from '../core/feature';

export const rentalFeature: Feature<keyof typeof rentalContract> = {
  handlers: {},
};

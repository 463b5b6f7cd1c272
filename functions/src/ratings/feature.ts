import type { ratingContract } from '@ayari/domain/ratings/contract';
import type { Feature } from '../core/feature';

export const ratingFeature: Feature<keyof typeof ratingContract> = {
  handlers: {},
};

import type { ratingContract } from '@ayari/domain/ratings/contract';
import type { Feature } from '../core/feature';
import { eraseUserRatings, refreshAuthor } from './authors';
import { rate } from './rate';

export const ratingFeature: Feature<keyof typeof ratingContract> = {
  handlers: { rate },
  refreshPerson: refreshAuthor,
  eraseUser: eraseUserRatings,
};

import type { RatingRefusalCode } from '@ayari/domain/ratings/contract';
import type { RefusalTexts } from './refusalTexts';

export const ratingRefusals: RefusalTexts<RatingRefusalCode> = {};

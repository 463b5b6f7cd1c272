import type { RatingRefusalCode } from '@ayari/domain/ratings/contract';
import type { RefusalTexts } from './refusalTexts';

export const ratingRefusals: RefusalTexts<RatingRefusalCode> = {
  rating_too_early: {
    en: 'You can rate only a completed trip or rental.',
    fr: 'Vous ne pouvez noter qu’un trajet ou une location terminés.',
    sw: 'Unaweza kutathmini safari au ukodishaji uliokamilika pekee.',
  },
  already_rated: {
    en: 'You have already rated this one.',
    fr: 'Vous avez déjà donné votre note.',
    sw: 'Tayari umetoa tathmini yako.',
  },
};

import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema } from '../schemas';
import { MAX_STARS, RATING_CONTEXT_TYPES } from './documents';

export const ratingContract = {
  rate: defineCallable(
    'command',
    {
      context_type: z.enum(RATING_CONTEXT_TYPES),
      context_id: idSchema,
      stars: z.number().int().min(1).max(MAX_STARS),
      comment: createTextSchema(0, LIMITS.ratingCommentLength),
    },
    {},
  ),
};

export type RatingRefusalCode = 'rating_too_early' | 'already_rated';

import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { photoUrlSchema } from './photoUrl';

export const photoContract = {
  // The handler checks the length of `base64`, so that its refusal can name the limit.
  uploadPhoto: defineCallable('account', { base64: z.string() }, { url: photoUrlSchema }),
};

export type PhotoRefusalCode =
  | 'photo_unreadable'
  | 'photo_too_large'
  /** The photo was removed, or another user uploaded it. */
  | 'photo_not_found';

export const RATING_CONTEXT_TYPES = ['booking', 'rental'] as const;
export type RatingContextType = (typeof RATING_CONTEXT_TYPES)[number];

export const MAX_STARS = 5;

/** Every signed-in user can read a rating, so it holds no ride id, route or travel date. */
export interface Rating {
  id: string;
  from_user: string;
  /** `null` once the author has deleted their account. */
  from_name: string | null;
  to_user: string;
  context_type: RatingContextType;
  context_id: string;
  stars: number;
  comment: string;
  /** Set by a moderator. A hidden rating is not readable and does not count. */
  is_hidden: boolean;
  created_at: number;
}

export interface RatingCollections {
  ratings: Rating;
}

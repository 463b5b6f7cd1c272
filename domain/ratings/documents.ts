export type RatingCollections = Record<never, never>;

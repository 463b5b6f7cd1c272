export const ratingContract = {};

export type RatingRefusalCode = never;

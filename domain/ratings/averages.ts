import type { User } from '../accounts/documents';

type RatingTotals = Pick<User, 'rating_avg' | 'rating_count'>;

function adjustTotals(totals: RatingTotals, starDelta: number, countDelta: number): RatingTotals {
  // The sum of stars is an integer, so rounding recovers it exactly and no error accumulates.
  const starSum = Math.round(totals.rating_avg * totals.rating_count) + starDelta;
  const count = totals.rating_count + countDelta;
  return { rating_avg: count === 0 ? 0 : starSum / count, rating_count: count };
}

export function addStars(totals: RatingTotals, stars: number): RatingTotals {
  return adjustTotals(totals, stars, 1);
}

export function removeStars(totals: RatingTotals, stars: number): RatingTotals {
  return adjustTotals(totals, -stars, -1);
}

import { addStars, removeStars } from '@ayari/domain/ratings/averages';
import { expect, test } from 'vitest';

const UNRATED = { rating_avg: 0, rating_count: 0 };

test('the average of many ratings has no accumulated error', () => {
  const stars = Array.from({ length: 9999 }, (_, index) => [5, 4, 1][index % 3]);
  expect(stars.reduce(addStars, UNRATED)).toEqual({ rating_avg: 10 / 3, rating_count: 9999 });
});

test('removing the only rating leaves the user unrated', () => {
  expect(removeStars(addStars(UNRATED, 3), 3)).toEqual(UNRATED);
});

import {
  addRoutePrice,
  getRefundAmount,
  getSeatPrice,
  suggestLegPrices,
} from '@ayari/domain/rides/pricing';
import { listRideCurrencies } from '@ayari/domain/rides/route';
import { DAY_MS } from '@ayari/domain/time/durations';
import { expect, test } from 'vitest';

import { TOWN_IDS } from '../support/rides';

const { lagos, sagamu, ore, beninCity, cotonou, accra } = TOWN_IDS;

test.each([
  ['a part of a whole-ride route costs the whole price', null, 1, 2, 500],
  ['a part sold by leg costs its legs', [100, 200, 150], 1, 3, 350],
  ['the whole route costs the whole price', [100, 200, 150], 0, 3, 500],
  ['a part never costs more than the whole', [300, 300, 300], 0, 2, 500],
])('%s', (_, leg_prices, from_index, to_index, expected) => {
  expect(getSeatPrice({ price_per_seat: 500, leg_prices }, { from_index, to_index })).toBe(
    expected,
  );
});

test('suggested leg prices follow distance and are round amounts', () => {
  expect(suggestLegPrices([lagos, sagamu, ore, beninCity], 19_000, 'NGN')).toEqual([
    3500, 9200, 6400,
  ]);
});

test('a suggested leg price never exceeds the whole price', () => {
  expect(suggestLegPrices([accra, cotonou, lagos], 1, 'GHS')).toEqual([1, 1]);
});

test.each([
  ['an early cancellation is refunded in full', 'passenger', DAY_MS + 1, 1000, 1000],
  ['exactly 24 hours before departure is late', 'passenger', DAY_MS, 1000, 500],
  ['the passenger gets the odd unit', 'passenger', 1, 1001, 501],
  ['a driver’s late cancellation is refunded in full', 'driver', 1, 1000, 1000],
] as const)('%s', (_, role, depart_at, held_amount, expected) => {
  expect(getRefundAmount({ held_amount, depart_at }, role, 0)).toBe(expected);
});

test('one outlier does not move the typical price', () => {
  expect(addRoutePrice([19_000, 18_000, 19_000], 100_000).typical_price).toBe(19_000);
});

test('the price history drops its oldest entry at 15', () => {
  expect(addRoutePrice([1, ...Array(14).fill(2)], 2).recent_prices).toEqual(Array(15).fill(2));
});

test('a ride can use each currency on its route, the origin’s first', () => {
  expect(listRideCurrencies([sagamu, lagos, cotonou, accra])).toEqual(['NGN', 'XOF', 'GHS']);
});

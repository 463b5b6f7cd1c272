import {
  getSearchKey,
  listNearbyDates,
  listSearchKeys,
  matchRide,
} from '@ayari/domain/rides/search';
import { expect, test } from 'vitest';

import { buildRide } from '../support/rideDocuments';
import { TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';

const { ikeja, sagamu, ore, beninCity } = TOWN_IDS;
const SEARCH = { fromTownId: sagamu, toTownId: ore, seats: 2 };

test('a suburb finds a ride from its city', () => {
  expect(listSearchKeys(buildRide())).toContain(getSearchKey(ikeja, ore, '2027-03-04'));
});

test.each(['2027-03-04', '2027-03-05'])(
  'a stop reached after midnight is listed under %s',
  (date) => {
    expect(listSearchKeys(buildRide({}, { time: '22:00' }))).toContain(
      getSearchKey(ore, beninCity, date),
    );
  },
);

test('a match quotes the passenger’s own segment', () => {
  const ride = buildRide({ leg_prices: [100, 250, 200], leg_seats_taken: [3, 1, 0] });
  const expected = { fromStop: ride.itinerary[1], seatPrice: 250, freeSeatCount: 2 };
  expect(matchRide(ride, SEARCH, START_MS)).toMatchObject(expected);
});

test('a ride with too few seats does not match', () => {
  expect(matchRide(buildRide({ leg_seats_taken: [2, 2, 2] }), SEARCH, START_MS)).toBeUndefined();
});

test('a ride past its departure does not match', () => {
  const ride = buildRide();
  expect(matchRide(ride, SEARCH, ride.depart_at)).toBeUndefined();
});

test('nearby dates exclude the searched date and the past', () => {
  const expected = ['2027-03-01', '2027-03-03', '2027-03-04', '2027-03-05'];
  expect(listNearbyDates('2027-03-02', '2027-03-01')).toEqual(expected);
});

import { addRecentSearch, findSearchIssue, rollDateForward } from '@ayari/domain/search/criteria';
import { listRideMatches } from '@ayari/domain/search/matches';
import { getRebookingSearch } from '@ayari/domain/search/rebooking';
import { DAY_MS } from '@ayari/domain/time/durations';
import { describe, expect, test } from 'vitest';

import { buildBooking, buildRide } from '../support/rideDocuments';
import { buildStops, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';

const NOW_MS = Date.parse('2027-03-10T21:30:00Z');
const CRITERIA = {
  fromTownId: TOWN_IDS.sagamu,
  toTownId: TOWN_IDS.ore,
  date: '2027-03-10',
  seats: 1,
  womenOnly: false,
};

describe('findSearchIssue', () => {
  test.each([
    [{}, undefined],
    [{ date: '2027-06-08' }, undefined],
    [{ date: '2027-06-09' }, 'search_date_out_of_range'],
    [{ date: '2027-03-09' }, 'search_date_out_of_range'],
    [{ fromTownId: TOWN_IDS.nairobi }, 'search_date_out_of_range'],
    [{ fromTownId: TOWN_IDS.ikeja, toTownId: TOWN_IDS.lagos }, 'search_same_city'],
  ])('%o gives %s', (overrides, expectedCode) => {
    expect(findSearchIssue({ ...CRITERIA, ...overrides }, NOW_MS)?.code).toBe(expectedCode);
  });
});

describe('rollDateForward', () => {
  test('replaces a past date with today in the origin’s time zone', () => {
    const criteria = { ...CRITERIA, fromTownId: TOWN_IDS.nairobi, date: '2027-01-01' };
    expect(rollDateForward(criteria, NOW_MS).date).toBe('2027-03-11');
  });

  test('keeps a future date', () => {
    expect(rollDateForward({ ...CRITERIA, date: '2027-04-01' }, NOW_MS).date).toBe('2027-04-01');
  });
});

describe('addRecentSearch', () => {
  test('replaces an earlier search of the same route', () => {
    const criteria = { ...CRITERIA, seats: 2 };
    expect(addRecentSearch([CRITERIA], criteria)).toEqual([criteria]);
  });

  test('keeps the five latest routes', () => {
    const searches = Object.values(TOWN_IDS).map((toTownId) => ({ ...CRITERIA, toTownId }));
    expect(searches.reduce(addRecentSearch, [])).toEqual(searches.slice(-5).reverse());
  });
});

describe('listRideMatches', () => {
  test('sorts by the time at the boarding town, not by departure', () => {
    const localStops = buildStops(TOWN_IDS.sagamu, TOWN_IDS.ore);
    const rides = [
      buildRide({ id: 'fromLagos' }, { time: '08:00' }),
      buildRide({ id: 'fromSagamu' }, { time: '08:15', stops: localStops }),
    ];
    const matches = listRideMatches(rides, CRITERIA, [], START_MS);
    expect(matches.map(({ ride }) => ride.id)).toEqual(['fromSagamu', 'fromLagos']);
  });
});

describe('getRebookingSearch', () => {
  const booking = buildBooking({
    status: 'cancelled',
    cancellation_reason: 'ride_cancelled',
    board_at: NOW_MS,
  });

  test('covers the booked day and the three that follow', () => {
    expect(getRebookingSearch(booking, NOW_MS - DAY_MS)?.dates).toEqual([
      '2027-03-10',
      '2027-03-11',
      '2027-03-12',
      '2027-03-13',
    ]);
  });

  test('omits days that have passed', () => {
    expect(getRebookingSearch(booking, NOW_MS + 3 * DAY_MS)?.dates).toEqual(['2027-03-13']);
  });

  test('is undefined once all of its days have passed', () => {
    expect(getRebookingSearch(booking, NOW_MS + 4 * DAY_MS)).toBeUndefined();
  });

  test('is undefined after the passenger’s own cancellation', () => {
    const ownCancellation = { ...booking, cancellation_reason: 'passenger' } as const;
    expect(getRebookingSearch(ownCancellation, NOW_MS)).toBeUndefined();
  });
});

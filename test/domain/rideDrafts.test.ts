import { rideDraftSchema, type RideDraft } from '@ayari/domain/rides/contract';
import { listDraftIssues, reverseDraft, toRideDraft } from '@ayari/domain/rides/drafts';
import { getDepartureMs, listDepartureDates, listStopOffsets } from '@ayari/domain/rides/schedule';
import { describe, expect, test } from 'vitest';

import { buildRide } from '../support/rideDocuments';
import { buildRideDraft, buildStops, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';

const { lagos, ikeja, sagamu, ore } = TOWN_IDS;
const CAIRO_ID = '360630';

function buildTimedStops(...offsets: (number | null)[]) {
  return buildStops(lagos, sagamu, ore).map((stop, index) => ({
    ...stop,
    offset_minutes: offsets[index] ?? null,
  }));
}

describe('validation at 09:00 on 1 March', () => {
  test.each<[string, Partial<RideDraft>, string[]]>([
    ['a departure now', { date: '2027-03-01', time: '09:00' }, ['departure_past']],
    ['a departure in a minute', { date: '2027-03-01', time: '09:01' }, []],
    ['a departure in exactly 90 days', { date: '2027-05-30', time: '09:00' }, []],
    ['a departure past 90 days', { date: '2027-05-30', time: '09:01' }, ['departure_too_far']],
    ['a city and its suburb', { stops: buildStops(lagos, ore, ikeja) }, ['stop_repeated']],
    ['two stops at one time', { stops: buildTimedStops(0, 60, 60) }, ['stop_times_invalid']],
    ['a foreign currency', { currency: 'KES' }, ['currency_not_on_route']],
    ['a missing leg price', { leg_prices: [100, 200] }, ['leg_prices_invalid']],
  ])('%s', (_, overrides, expected) => {
    const issues = listDraftIssues(buildRideDraft(START_MS, overrides), null, START_MS);
    expect(issues.map((issue) => issue.code)).toEqual(expected);
  });

  test.each([
    ['2027-03-07', 'repeat_dates_invalid'],
    ['2026-01-01', 'repeat_dates_invalid'],
    ['9999-12-31', 'departure_too_far'],
  ])('repeating on Mondays until %s gives %s', (until_date, code) => {
    const issues = listDraftIssues(
      buildRideDraft(START_MS),
      { weekdays: [1], until_date },
      START_MS,
    );
    expect(issues).toMatchObject([{ field: 'repeat', code }]);
  });

  test.each([
    [{ price_per_seat: 0 }, false],
    [{ price_per_seat: 100_000 }, true],
    [{ price_per_seat: 100_001 }, false],
    [{ seats_total: 6 }, true],
    [{ seats_total: 7 }, false],
    [{ plate: '  ' }, false],
  ])('the schema result for %j is %s', (overrides, expected) => {
    expect(rideDraftSchema.safeParse(buildRideDraft(START_MS, overrides)).success).toBe(expected);
  });
});

describe('schedule', () => {
  test('stop times are estimated from distance', () => {
    expect(listStopOffsets(buildTimedStops())).toEqual([0, 60, 215]);
  });

  test('an estimate continues from the time that the driver set', () => {
    expect(listStopOffsets(buildTimedStops(0, 100))).toEqual([0, 100, 255]);
  });

  test('a repeating ride keeps its local time across a clock change', () => {
    const dates = listDepartureDates('2027-04-26', { weekdays: [1], until_date: '2027-05-03' });
    const stops = buildStops(CAIRO_ID);
    expect(dates.map((date) => getDepartureMs({ stops, date, time: '08:00' }))).toEqual(
      ['2027-04-26T06:00Z', '2027-05-03T05:00Z'].map(Date.parse),
    );
  });
});

test('a ride converts back to the draft that made it', () => {
  const draft = buildRideDraft(START_MS, { stops: buildTimedStops(0, 60, 200), time: '00:30' });
  expect(toRideDraft(buildRide({}, draft), draft.plate)).toEqual(draft);
});

test('the return trip mirrors stops, durations and leg prices', () => {
  const draft = buildRideDraft(START_MS, {
    stops: buildTimedStops(0, 60, 200),
    leg_prices: [100, 400],
  });
  expect(reverseDraft(draft)).toMatchObject({
    stops: [
      { town_id: ore, offset_minutes: 0 },
      { town_id: sagamu, offset_minutes: 140 },
      { town_id: lagos, offset_minutes: 200 },
    ],
    leg_prices: [400, 100],
  });
});

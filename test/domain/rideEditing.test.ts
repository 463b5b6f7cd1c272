import { toRepeatDraft, toReturnDraft } from '@ayari/domain/rides/drafts';
import { findInsertionIndex } from '@ayari/domain/rides/route';
import { listStopOffsets, setStopTime } from '@ayari/domain/rides/schedule';
import { DAY_MS } from '@ayari/domain/time/durations';
import { describe, expect, test } from 'vitest';

import { buildRideDraft, buildStops, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';

const { lagos, sagamu, ore, beninCity, accra } = TOWN_IDS;
/** Thursday 4 March 2027 at 08:00. */
const draft = buildRideDraft(START_MS);

describe('findInsertionIndex', () => {
  test('chooses the shortest detour', () => {
    expect(findInsertionIndex([lagos, ore, beninCity], sagamu, [])).toBe(1);
    expect(findInsertionIndex([lagos, sagamu, beninCity], ore, [])).toBe(2);
  });

  test('prefers the road order to a shorter detour', () => {
    expect(findInsertionIndex([lagos, ore, beninCity], sagamu, [ore, sagamu])).toBe(2);
  });
});

describe('setStopTime', () => {
  const stops = draft.stops.map((stop, index) => ({ ...stop, offset_minutes: index * 60 }));

  test('shifts the later stops by the same amount', () => {
    expect(listStopOffsets(setStopTime({ ...draft, stops }, 1, '09:30'))).toEqual([
      0, 90, 150, 210,
    ]);
  });

  test('puts a time after midnight on the next day', () => {
    expect(setStopTime({ ...draft, stops, time: '22:00' }, 1, '00:15')[1].offset_minutes).toBe(135);
  });

  test('returns to the first day after a mistyped time', () => {
    const mistypedStops = setStopTime(draft, 1, '01:30');
    expect(setStopTime({ ...draft, stops: mistypedStops }, 1, '10:30')[1].offset_minutes).toBe(150);
  });

  test('reads the time in the time zone of the stop', () => {
    const schedule = { ...draft, stops: buildStops(lagos, accra) };
    expect(setStopTime(schedule, 1, '16:00')[1].offset_minutes).toBe(9 * 60);
  });
});

test.each([
  [0, '2027-03-11'],
  [9, '2027-03-11'],
  [10, '2027-03-18'],
])('%i days later, a ride is offered again on %s', (dayCount, expectedDate) => {
  expect(toRepeatDraft(draft, START_MS + dayCount * DAY_MS).date).toBe(expectedDate);
});

test.each([
  [0, '2027-03-05'],
  [20, '2027-03-22'],
])('%i days later, the return trip is on %s', (dayCount, expectedDate) => {
  expect(toReturnDraft(draft, START_MS + dayCount * DAY_MS).date).toBe(expectedDate);
});

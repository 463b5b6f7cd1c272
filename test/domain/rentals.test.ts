import {
  countRentalDays,
  findDateRefusal,
  getCarToday,
  getDayEndMs,
  getDayStartMs,
} from '@ayari/domain/rentals/dates';
import { addMonths, listMonthWeeks, selectRangeDate } from '@ayari/domain/rentals/monthGrid';
import { parseWholeNumber } from '@ayari/domain/rentals/parseWholeNumber';
import { suggestSearchTowns } from '@ayari/domain/rentals/search';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { afterEach, describe, expect, test, vi } from 'vitest';

const toRange = (start_date: string, end_date: string) => ({ start_date, end_date });

const CAIRO_CAR = {
  town_id: '360630',
  available_from: '2027-03-02',
  available_to: '2027-06-30',
  booked_ranges: [toRange('2027-04-03', '2027-04-05')],
  blocked_dates: ['2027-04-20'],
};
const NOW_MS = Date.parse('2027-03-01T08:00:00Z');

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each(['UTC', 'Africa/Cairo', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a device in %s',
  (timeZone) => {
    test.each([
      ['one day', '2027-03-01', '2027-03-01', 1],
      ['a month end', '2027-01-30', '2027-02-02', 4],
      ['a year end', '2027-12-31', '2028-01-01', 2],
      ['a common February', '2027-02-28', '2027-03-01', 2],
      ['a leap day', '2028-02-28', '2028-03-01', 3],
      ['the start of Egyptian summer time', '2027-04-29', '2027-05-01', 3],
      ['the end of Egyptian summer time', '2027-10-28', '2027-10-30', 3],
    ])('counts the days of %s', (_, start, end, expected) => {
      vi.stubEnv('TZ', timeZone);
      expect(countRentalDays(toRange(start, end))).toBe(expected);
    });

    test('today is the date in the town of the car', () => {
      vi.stubEnv('TZ', timeZone);
      expect(getCarToday(CAIRO_CAR, Date.parse('2027-06-01T21:00:00Z'))).toBe('2027-06-02');
    });
  },
);

test.each([
  ['2027-04-30', 23],
  ['2027-10-28', 25],
])('%s has %i hours in Cairo', (date, hourCount) => {
  expect(getDayEndMs(CAIRO_CAR, date) - getDayStartMs(CAIRO_CAR, date)).toBe(hourCount * HOUR_MS);
});

test.each([
  ['2027-03-02', '2027-03-02', undefined],
  ['2027-03-02', '2027-03-31', undefined],
  ['2027-04-06', '2027-04-19', undefined],
  ['2027-03-02', '2027-04-01', 'rental_too_long'],
  ['2027-03-05', '2027-03-04', 'dates_reversed'],
  ['2027-02-28', '2027-03-03', 'dates_in_past'],
  ['2027-03-01', '2027-03-03', 'outside_availability'],
  ['2027-06-30', '2027-07-01', 'outside_availability'],
  ['2027-04-01', '2027-04-03', 'overlap'],
  ['2027-04-05', '2027-04-07', 'overlap'],
  ['2027-04-02', '2027-04-06', 'overlap'],
  ['2027-04-19', '2027-04-20', 'overlap'],
])('the refusal for %s to %s is %s', (start, end, expected) => {
  expect(findDateRefusal(CAIRO_CAR, toRange(start, end), NOW_MS)?.code).toBe(expected);
});

test('a month grid runs from a Monday to a Sunday', () => {
  const dates = listMonthWeeks('2028-02').flat();
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2028-01-31', '2028-03-05', 35]);
});

test('month arithmetic crosses a year end', () => {
  expect([addMonths('2027-12', 1), addMonths('2027-01', -1)]).toEqual(['2028-01', '2026-12']);
});

test.each([
  [null, '2027-03-05', '2027-03-05'],
  [toRange('2027-03-03', '2027-03-03'), '2027-03-05', '2027-03-03'],
  [toRange('2027-03-07', '2027-03-07'), '2027-03-05', '2027-03-05'],
  [toRange('2027-03-01', '2027-03-03'), '2027-03-05', '2027-03-05'],
])('with %j selected, selecting %s starts the range on %s', (range, date, expectedStart) => {
  expect(selectRangeDate(range, date)).toEqual(toRange(expectedStart, date));
});

test.each(['84210', ' 84,210 ', '84 210', '84.210', '٨٤٢١٠'])('"%s" parses as 84210', (text) => {
  expect(parseWholeNumber(text)).toEqual({ ok: true, value: 84_210 });
});

test.each(['8421.5', '84k', '-5', '1e5'])('"%s" is not a whole number', (text) => {
  expect(parseWholeNumber(text)).toEqual({ ok: false, code: 'invalid' });
});

test('a search in Lagos suggests a large nearby town', () => {
  expect(suggestSearchTowns('2332459').map(({ name }) => name)).toContain('Abeokuta');
});

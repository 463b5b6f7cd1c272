import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  addDaysToDate,
  countDaysInclusive,
  dateSchema,
  getWeekday,
  listDates,
  timeSchema,
} from '@ayari/domain/time/calendar';
import {
  formatDate,
  formatDateTime,
  formatLongDate,
  formatMonth,
} from '@ayari/domain/time/formatDates';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('schemas', () => {
  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-04-31', false],
    ['2027-1-9', false],
    ['09/01/2027', false],
  ])('dateSchema accepts %s: %s', (date, expected) => {
    expect(dateSchema.safeParse(date).success).toBe(expected);
  });

  it.each([
    ['00:00', true],
    ['23:59', true],
    ['24:00', false],
    ['8:30', false],
  ])('timeSchema accepts %s: %s', (time, expected) => {
    expect(timeSchema.safeParse(time).success).toBe(expected);
  });
});

describe('date arithmetic', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });

  it('counts both end dates', () => {
    expect(countDaysInclusive('2027-01-09', '2027-01-11')).toBe(3);
  });

  it('lists dates across a month boundary', () => {
    expect(listDates('2027-02-28', '2027-03-01')).toEqual(['2027-02-28', '2027-03-01']);
  });

  it('lists no dates for a reversed range', () => {
    expect(listDates('2027-03-05', '2027-03-01')).toEqual([]);
  });

  it.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Africa/Cairo'])(
    'ignores the device time zone %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(getWeekday('2027-01-10')).toBe(0);
      expect(countDaysInclusive('2027-03-01', '2027-05-31')).toBe(92);
    },
  );
});

describe('date formats', () => {
  it.each([
    ['en', 'Sat 9 Jan'],
    ['fr', 'sam. 9 janv.'],
    ['sw', 'Jms 9 Jan'],
  ] as const)('formats a short date in %s', (language, expected) => {
    expect(formatDate('2027-01-09', language)).toBe(expected);
  });

  it.each([
    ['en', 'Sunday 1 August 2027'],
    ['fr', 'dimanche 1er août 2027'],
    ['sw', 'Jumapili 1 Agosti 2027'],
  ] as const)('formats a long date in %s', (language, expected) => {
    expect(formatLongDate('2027-08-01', language)).toBe(expected);
  });

  it('formats a month', () => {
    expect(formatMonth('2027-12', 'sw')).toBe('Desemba 2027');
  });

  it('formats an instant in the given time zone', () => {
    const instantMs = Date.parse('2027-01-08T22:30:00Z');
    expect(formatDateTime(instantMs, 'Africa/Nairobi', 'en')).toBe('Sat 9 Jan, 01:30');
  });
});

import { getLocalDate, getLocalTime, toInstantMs } from '@ayari/domain/time/zonedTime';
import { listTowns } from '@ayari/domain/towns/towns';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

const timeZones = fc.constantFrom(...new Set(listTowns().map((town) => town.time_zone)));
const instants = fc.integer({ min: Date.UTC(2024, 0, 2), max: Date.UTC(2049, 0, 1) });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

function formatLocal(instantMs, timeZone) {
  return `${getLocalDate(instantMs, timeZone)} ${getLocalTime(instantMs, timeZone)}`;
}

test('00:30 in Nairobi is still the previous day in Lagos', () => {
  const instantMs = toInstantMs('2027-03-02', '00:30', 'Africa/Nairobi');
  expect(formatLocal(instantMs, 'Africa/Lagos')).toBe('2027-03-01 22:30');
});

test('local times agree with the time zone database', () => {
  fc.assert(
    fc.property(instants, timeZones, (instantMs, timeZone) => {
      expect(formatLocal(instantMs, timeZone)).toBe(
        moment.tz(instantMs, timeZone).format('YYYY-MM-DD HH:mm'),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a local time converts to an instant with the same local time', () => {
  fc.assert(
    fc.property(instants, timeZones, (instantMs, timeZone) => {
      const [date, time] = formatLocal(instantMs, timeZone).split(' ');
      expect(formatLocal(toInstantMs(date, time, timeZone), timeZone)).toBe(`${date} ${time}`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a time that daylight saving skips moves forward', () => {
  const instantMs = toInstantMs('2025-04-25', '00:30', 'Africa/Cairo');
  expect(formatLocal(instantMs, 'Africa/Cairo')).toBe('2025-04-25 01:30');
});

test('a time that daylight saving repeats means its first occurrence', () => {
  expect(toInstantMs('2025-10-30', '23:30', 'Africa/Cairo')).toBe(Date.parse('2025-10-30T20:30Z'));
});

test('an unknown time zone throws', () => {
  expect(() => getLocalDate(0, 'Europe/Paris')).toThrow('Europe/Paris');
});

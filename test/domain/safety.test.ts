import { COUNTRY_CODES } from '@ayari/domain/places/countries';
import { getEmergencyNumber } from '@ayari/domain/safety/emergencyNumbers';
import { getMapUrl, getPositionAge } from '@ayari/domain/safety/position';
import { simplifyForSms } from '@ayari/domain/safety/smsText';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';
import { ShortNumberInfo } from 'google-libphonenumber';
import { expect, test } from 'vitest';

import { UNLISTED_NUMBERS } from '../../scripts/emergency/policeNumbers';

test('libphonenumber lists every emergency number except the declared exceptions', () => {
  const unlistedCountries = COUNTRY_CODES.filter(
    (country) =>
      !ShortNumberInfo.getInstance().isEmergencyNumber(getEmergencyNumber(country), country),
  );
  const entries = unlistedCountries.map((country) => [country, getEmergencyNumber(country)]);
  expect(Object.fromEntries(entries)).toEqual(UNLISTED_NUMBERS);
});

test.each([
  ['EG', '122'],
  ['GH', '191'],
  ['KE', '999'],
  ['NG', '112'],
  ['SN', '17'],
  ['ZA', '10111'],
] as const)('the emergency number of %s is %s', (country, expected) => {
  expect(getEmergencyNumber(country)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'now', 0],
  [2 * MINUTE_MS, 'minutes', 2],
  [119 * MINUTE_MS, 'minutes', 119],
  [47 * HOUR_MS, 'hours', 47],
  [3 * DAY_MS, 'days', 3],
])('a position age of %i ms has the unit %s', (ageMs, unit, count) => {
  expect(getPositionAge(ageMs)).toEqual({ unit, count });
});

test('a map URL has signed decimal coordinates and no exponent', () => {
  expect(getMapUrl({ lat: -1.2920659, lng: 1e-7 })).toBe(
    'https://maps.google.com/?q=-1.29207,0.00000',
  );
});

test('simplifyForSms replaces typographic characters and keeps letters', () => {
  expect(simplifyForSms('J’ai Thiès → Dakar\u00a0: ₦500')).toBe("J'ai Thiès - Dakar : N500");
});

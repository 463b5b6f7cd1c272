import { expect, it } from 'vitest';
import { searchCountries } from '@ayari/domain/places/searchCountries';

it.each([
  [' SENEGAL', 'SN'],
  ["cote d'ivoire", 'CI'],
  ['ivory', 'CI'],
  ['afrique du', 'ZA'],
  ['drc', 'CD'],
  ['guinea', 'GN'],
  ['niger', 'NE'],
  ['+254', 'KE'],
  ['00233', 'GH'],
])('ranks first the country meant by %j', (text, expected) => {
  expect(searchCountries(text, 'en')[0]).toBe(expected);
});

it('lists all 54 countries for empty text', () => {
  expect(searchCountries('', 'sw')).toHaveLength(54);
});

it('sorts an accented name under its base letter', () => {
  const countries = searchCountries('', 'fr');
  expect(countries[countries.indexOf('DJ') + 1]).toBe('EG');
});

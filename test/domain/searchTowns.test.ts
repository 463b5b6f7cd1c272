import { listLargestCities, searchTowns } from '@ayari/domain/towns/searchTowns';
import { listTowns } from '@ayari/domain/towns/towns';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['case and spacing', '  nAkUrU ', 'KE', 'Nakuru'],
  ['a missing accent', 'thies', 'SN', 'Thiès'],
  ['missing spaces', 'capecoast', 'GH', 'Cape Coast'],
  ['a prefix', 'eldo', 'KE', 'Eldoret'],
  ['a later word', 'harcourt', 'NG', 'Port Harcourt'],
  ['a missing letter', 'Abeokta', 'NG', 'Abeokuta'],
  ['an extra letter', 'Arrusha', 'TZ', 'Arusha'],
  ['transposed letters', 'Niarobi', 'KE', 'Nairobi'],
  ['two typos in a long name', 'Johanesberg', 'ZA', 'Johannesburg'],
  ['a typo in a prefix', 'Johanes', 'ZA', 'Johannesburg'],
  ['another initial', 'Kalabar', 'NG', 'Calabar'],
  ['an old name', 'Grahamstown', 'ZA', 'Makhanda'],
  ['a French name', 'Le Caire', 'SN', 'Cairo'],
  ['a nickname', 'Jozi', 'ZA', 'Johannesburg'],
  ['initials', 'P.H.', 'NG', 'Port Harcourt'],
  ['an abbreviation', 'St. Louis', 'SN', 'Saint-Louis'],
  ['a name that is itself abbreviated', 'St Francis Bay', 'ZA', 'St Francis Bay'],
  ['a district', 'Westlands', 'KE', 'Nairobi'],
  ['a trailing word', 'Kisumu town', 'KE', 'Kisumu'],
  ['Arabic script', 'مراكش', 'MA', 'Marrakesh'],
  ['Arabic without the article', 'اسكندريه', 'EG', 'Alexandria'],
  ['Ethiopic script', 'አዲስ አበባ', 'ET', 'Addis Ababa'],
] as const)('accepts %s', (_, text, homeCountry, expected) => {
  expect(searchTowns(text, homeCountry)[0].name).toBe(expected);
});

test.each(['KE', 'UG'] as const)('ranks the namesake in home country %s first', (homeCountry) => {
  expect(searchTowns('Mbale', homeCountry)[0].country).toBe(homeCountry);
});

test('a typed country outranks the home country', () => {
  expect(searchTowns('Mbale, Uganda', 'KE')[0].country).toBe('UG');
});

test.each([
  ['blank', '  '],
  ['punctuation', '.*('],
  ['emoji', '🚗'],
  ['unknown', 'xqzzyw'],
  ['very long', 'a'.repeat(100_000)],
])('finds nothing for %s text', (_, text) => {
  expect(searchTowns(text, 'NG')).toEqual([]);
});

test('finds any town by its displayed name', () => {
  fc.assert(
    fc.property(fc.constantFrom(...listTowns()), (town) => {
      expect(searchTowns(town.name, town.country)).toContainEqual(town);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the largest cities exclude suburbs', () => {
  expect(
    listLargestCities('EG')
      .slice(0, 3)
      .map((town) => town.name),
  ).toEqual(['Cairo', 'Alexandria', 'Port Said']);
});

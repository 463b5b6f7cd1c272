import { COUNTRY_CODES } from '@ayari/domain/places/countries';
import { findNearestTown, getDistanceKm, listNearbyTowns } from '@ayari/domain/towns/geography';
import { suggestStops } from '@ayari/domain/towns/suggestStops';
import { findTown, getCityId, getTown, listTowns, townIdSchema } from '@ayari/domain/towns/towns';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const getTownId = (name) => listTowns().filter((town) => town.name === name)[0].id;
const listNames = (towns) => towns.map((town) => town.name);

describe('the town list', () => {
  test('covers every country', () => {
    expect(new Set(listTowns().map((town) => town.country))).toEqual(new Set(COUNTRY_CODES));
  });

  test('has unique ids', () => {
    expect(new Set(listTowns().map((town) => town.id)).size).toBe(listTowns().length);
  });

  test('decodes every field of a town', () => {
    expect(getTown('2220957')).toEqual({
      id: '2220957',
      name: 'Yaoundé',
      country: 'CM',
      region: 'Centre',
      lat: 3.867,
      lng: 11.517,
      time_zone: 'Africa/Douala',
      population: 1_299_369,
      city_id: '2220957',
    });
  });

  test('finds the last row by id', () => {
    const [lastTown] = listTowns().slice(-1);
    expect(findTown(lastTown.id)).toEqual(lastTown);
  });

  test('keeps a minted id', () => {
    expect(getTown('m1583').name).toBe('Nkawkaw');
  });

  test.each(['', '233245', '332459', '2332459|4za', 'constructor', null, 2332459])(
    'refuses the id %j',
    (id) => {
      expect(townIdSchema.safeParse(id).error?.issues[0].message).toBe('town_required');
    },
  );

  test('getTown names an unknown id', () => {
    expect(() => getTown('404')).toThrow('"404"');
  });
});

describe('suburbs', () => {
  test.each([
    ['Ikeja', 'Lagos'],
    ['Lekki', 'Lagos'],
    ['Soweto', 'Johannesburg'],
    ['Giza', 'Cairo'],
    ['Camayenne', 'Conakry'],
  ])('%s counts as %s', (suburb, city) => {
    expect(getCityId(getTownId(suburb))).toBe(getTownId(city));
  });

  test.each(['Sagamu', 'Athi River', 'Asaba', 'Salé', 'Brazzaville'])('%s is a city', (name) => {
    expect(getCityId(getTownId(name))).toBe(getTownId(name));
  });

  test('no suburb belongs to another suburb', () => {
    const suburbs = listTowns().filter((town) => town.id !== town.city_id);
    expect(suburbs.filter((town) => getCityId(town.city_id) !== town.city_id)).toEqual([]);
  });
});

describe('geography', () => {
  test('a degree of longitude at 60° is half of one at the equator', () => {
    expect(getDistanceKm({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(111.2, 1);
    expect(getDistanceKm({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55.6, 1);
  });

  test('finds the nearest town', () => {
    expect(findNearestTown({ lat: -3.4, lng: 38.55 })?.name).toBe('Voi');
  });

  test('finds no town near Paris', () => {
    expect(findNearestTown({ lat: 48.86, lng: 2.35 })).toBeUndefined();
  });

  test('nearby towns are other cities, nearest first', () => {
    const ikeja = getTown(getTownId('Ikeja'));
    const towns = listNearbyTowns(ikeja.id, 4);
    const distancesKm = towns.map((town) => getDistanceKm(ikeja, town));
    expect(towns.filter((town) => town.city_id !== ikeja.city_id)).toHaveLength(4);
    expect(distancesKm).toEqual([...distancesKm].sort((a, b) => a - b));
  });
});

describe('suggestStops', () => {
  test.each([
    ['a listed road', 'Lagos', 'Benin City', ['Sagamu', 'Ijebu Ode', 'Ore']],
    ['a listed road in reverse', 'Benin City', 'Lagos', ['Ore', 'Ijebu Ode', 'Sagamu']],
    ['joined roads from a suburb', 'Ikeja', 'Onitsha', ['Ore', 'Benin City', 'Asaba']],
    ['an unlisted road', 'Kumasi', 'Takoradi', ['Obuasi', 'Tarkwa']],
    ['an unlisted road across borders', 'Lagos', 'Accra', ['Badagry', 'Cotonou', 'Lomé']],
  ])('follows %s', (_, from, to, expected) => {
    const names = listNames(suggestStops(getTownId(from), getTownId(to)));
    expect(names.filter((name) => expected.includes(name))).toEqual(expected);
  });

  test('suggests nothing within one city', () => {
    expect(suggestStops(getTownId('Lagos'), getTownId('Ikeja'))).toEqual([]);
  });

  test('stays in the country on a road beside a border', () => {
    const stops = suggestStops(getTownId('Lomé'), getTownId('Dapaong'));
    expect(new Set(stops.map((town) => town.country))).toEqual(new Set(['TG']));
  });

  test('suggests at most 8 stops, and no city twice', () => {
    const towns = fc.constantFrom(
      ...listTowns()
        .filter((town) => town.country === 'NG')
        .slice(0, 80),
    );
    fc.assert(
      fc.property(towns, towns, (from, to) => {
        fc.pre(from.city_id !== to.city_id);
        const stops = suggestStops(from.id, to.id);
        expect(stops.length).toBeLessThanOrEqual(8);
        expect(new Set([from, ...stops, to].map((town) => town.city_id)).size).toBe(
          stops.length + 2,
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

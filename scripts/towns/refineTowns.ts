import { getDistanceKm } from '@ayari/domain/towns/geography';
import {
  CITY_RADII_KM,
  DISPLAY_NAMES,
  DISTRICTS,
  EXCLUDED_TOWNS,
  INDEPENDENT_TOWNS,
  NICKNAMES,
  POPULATIONS,
} from './corrections';
import { hasName, type SourceTown } from './sourceTowns';

/** GeoNames writes these countries' names with marks that no road sign has (Ţanţā for Tanta). */
const TRANSLITERATED_COUNTRIES = new Set(['EG', 'ER', 'ET', 'LY', 'SD']);

const MIN_CITY_POPULATION = 100_000;
const CITY_DENSITY_PER_SQUARE_KM = 5000;

function getTownByKey(towns: SourceTown[], key: string): SourceTown {
  const name = key.slice(3);
  const [town] = towns
    .filter((candidate) => key.startsWith(candidate.country) && hasName(candidate, name))
    .sort((a, b) => b.population - a.population);
  if (!town) throw new Error(`Correction key "${key}" matches no town`);
  return town;
}

function resolveKeys<T>(towns: SourceTown[], corrections: Record<string, T>): Map<string, T> {
  return new Map(
    Object.entries(corrections).map(([key, value]) => [getTownByKey(towns, key).id, value]),
  );
}

function simplifySpelling(text: string, country: string): string {
  return TRANSLITERATED_COUNTRIES.has(country)
    ? text.normalize('NFD').replace(/\p{M}/gu, '')
    : text;
}

/** Returns the corrected towns, most populous first. */
export function applyCorrections(towns: SourceTown[]): SourceTown[] {
  const names = resolveKeys(towns, DISPLAY_NAMES);
  const nicknames = resolveKeys(towns, NICKNAMES);
  const districts = resolveKeys(towns, DISTRICTS);
  const populations = resolveKeys(towns, POPULATIONS);
  const excludedIds = new Set(EXCLUDED_TOWNS.map((key) => getTownByKey(towns, key).id));
  return towns
    .filter((town) => !excludedIds.has(town.id))
    .map((town) => ({
      ...town,
      name: names.get(town.id) ?? simplifySpelling(town.name, town.country),
      region: simplifySpelling(town.region, town.country),
      alternateNames: [...town.alternateNames, ...(districts.get(town.id) ?? [])],
      nicknames: nicknames.get(town.id) ?? [],
      population: populations.get(town.id) ?? town.population,
    }))
    .sort((a, b) => b.population - a.population);
}

/** Assigns each town to the most populous city whose radius holds it. `towns` is in that order. */
export function assignSuburbs(towns: SourceTown[]): SourceTown[] {
  const radiiKm = resolveKeys(towns, CITY_RADII_KM);
  const independentIds = new Set(INDEPENDENT_TOWNS.map((key) => getTownByKey(towns, key).id));
  const getRadiusKm = (city: SourceTown) =>
    radiiKm.get(city.id) ?? Math.sqrt(city.population / CITY_DENSITY_PER_SQUARE_KM / Math.PI);

  const cities: SourceTown[] = [];
  return towns.map((town) => {
    const parent = cities.find(
      (city) => city.country === town.country && getDistanceKm(city, town) <= getRadiusKm(city),
    );
    if (parent && !independentIds.has(town.id)) return { ...town, city_id: parent.id };
    if (town.population >= MIN_CITY_POPULATION) cities.push(town);
    return town;
  });
}

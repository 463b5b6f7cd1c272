import { z } from 'zod/v3';
import type { CountryCode } from '../places/countries';
import tables from './towns.generated.json';

export interface Town {
  id: string;
  name: string;
  country: CountryCode;
  /** The state, province or county; empty where the source names none. */
  region: string;
  lat: number;
  lng: number;
  time_zone: string;
  /** Zero where the source gives none. */
  population: number;
  /** The id of the city that this town is a suburb of, or else its own id. */
  city_id: string;
}

// Each table is one ASCII string, which Hermes stores at a byte a character and which costs
// nothing to load. A row is parsed on first use. scripts/towns/serializeTowns.ts writes them.
type TownRow = [
  id: string,
  lat: string,
  lng: string,
  name: string,
  regionIndex: string,
  population: string,
  cityId?: string,
];
type RegionRow = [country: CountryCode, name: string, timeZone: string];

export const INTEGER_RADIX = 36;
/** Coordinates are stored in thousandths of a degree, about 110 m. */
export const COORDINATE_SCALE = 1000;

const TOWN_ID_PATTERN = /^\w+$/;

const townsById = new Map<string, Town>();
let townRows: string[] | undefined;
let regionRows: string[] | undefined;
let allTowns: readonly Town[] | undefined;

function getTownRows(): string[] {
  return (townRows ??= tables.towns.trim().split('\n'));
}

function getRow(rows: string[], index: number): string {
  const row = rows[index];
  if (row === undefined) throw new RangeError(`Row index ${index} is out of range`);
  return row;
}

function parseCoordinate(field: string): number {
  return parseInt(field, INTEGER_RADIX) / COORDINATE_SCALE;
}

function parseTown(row: string): Town {
  const [id, lat, lng, name, regionIndex, population, cityId] = row.split('|') as TownRow;
  regionRows ??= tables.regions.split('\n');
  const regionRow = getRow(regionRows, parseInt(regionIndex, INTEGER_RADIX));
  const [country, region, timeZone] = regionRow.split('|') as RegionRow;
  return {
    id,
    name: decodeURIComponent(name),
    country,
    region: decodeURIComponent(region),
    lat: parseCoordinate(lat),
    lng: parseCoordinate(lng),
    time_zone: timeZone,
    population: parseInt(population, INTEGER_RADIX),
    city_id: cityId ?? id,
  };
}

export function findTown(id: string): Town | undefined {
  const cachedTown = townsById.get(id);
  if (cachedTown) return cachedTown;
  if (!TOWN_ID_PATTERN.test(id)) return undefined;

  const newlineOffset = tables.towns.indexOf(`\n${id}|`);
  if (newlineOffset === -1) return undefined;
  const rowOffset = newlineOffset + 1;
  const town = parseTown(tables.towns.slice(rowOffset, tables.towns.indexOf('\n', rowOffset)));
  townsById.set(id, town);
  return town;
}

/** For an `id` that is already validated; throws if it is unknown. */
export function getTown(id: string): Town {
  const town = findTown(id);
  if (!town) throw new Error(`Unknown town id "${id}"`);
  return town;
}

export function getCityId(townId: string): string {
  return getTown(townId).city_id;
}

/** Every town, most populous first. The first call parses the whole table. */
export function listTowns(): readonly Town[] {
  return (allTowns ??= getTownRows().map(parseTown));
}

/** Equals `listTowns()[index]`, but parses only that row. */
export function getTownAtIndex(index: number): Town {
  return parseTown(getRow(getTownRows(), index));
}

/** Filters `listTowns()`, but parses only the coordinates of the rows that it rejects. */
export function filterTownsByPosition(predicate: (lat: number, lng: number) => boolean): Town[] {
  return getTownRows()
    .filter((row) => {
      const latOffset = row.indexOf('|') + 1;
      const lngOffset = row.indexOf('|', latOffset) + 1;
      return predicate(
        parseCoordinate(row.slice(latOffset, lngOffset - 1)),
        parseCoordinate(row.slice(lngOffset, row.indexOf('|', lngOffset))),
      );
    })
    .map(parseTown);
}

export const townIdSchema = z
  .string({ message: 'town_required' })
  .refine((id) => findTown(id) !== undefined, 'town_required');

import { getCountryCurrency, type Currency } from '../money/currencies';
import type { CountryCode } from '../places/countries';
import { getDistanceKm } from '../towns/geography';
import { getCityId, getTown } from '../towns/towns';
import type { Segment } from './documents';

// `townIds` is a route in travel order, such as `ride.stops`.

/** The element of `stops` at `index`; a negative `index` counts from the end. */
export function getStop<Stop>(stops: readonly Stop[], index: number): Stop {
  const stop = stops.at(index);
  if (stop === undefined) throw new RangeError(`No stop at index ${index} of ${stops.length}`);
  return stop;
}

export function getFullSegment(townIds: readonly string[]): Segment {
  return { from_index: 0, to_index: townIds.length - 1 };
}

/** Every ordered pair of stops. */
export function listSegments(townIds: readonly string[]): Segment[] {
  const indexes = townIds.map((_, index) => index);
  return indexes.flatMap((from_index) =>
    indexes.slice(from_index + 1).map((to_index) => ({ from_index, to_index })),
  );
}

/** `undefined` unless the route passes both towns in this order. A suburb counts as its city. */
export function findSegment(
  townIds: readonly string[],
  fromTownId: string,
  toTownId: string,
): Segment | undefined {
  const cityIds = townIds.map(getCityId);
  const from_index = cityIds.indexOf(getCityId(fromTownId));
  const to_index = cityIds.indexOf(getCityId(toTownId));
  return from_index >= 0 && from_index < to_index ? { from_index, to_index } : undefined;
}

/** The straight-line length of each leg. */
export function listLegDistancesKm(townIds: readonly string[]): number[] {
  const towns = townIds.map(getTown);
  return towns.slice(1).map((town, legIndex) => getDistanceKm(getStop(towns, legIndex), town));
}

/** The countries of the stops in `segment`, in travel order, each once. */
export function listRouteCountries(
  townIds: readonly string[],
  segment: Segment = getFullSegment(townIds),
): CountryCode[] {
  const segmentTownIds = townIds.slice(segment.from_index, segment.to_index + 1);
  return [...new Set(segmentTownIds.map((id) => getTown(id).country))];
}

export function crossesBorder(townIds: readonly string[], segment?: Segment): boolean {
  return listRouteCountries(townIds, segment).length > 1;
}

/** The currencies that a ride may be priced in, the origin's first. */
export function listRideCurrencies(townIds: readonly string[]): Currency[] {
  return [...new Set(listRouteCountries(townIds).map(getCountryCurrency))];
}

/** The index at which `townId` lengthens the route least, among those that keep `roadOrderIds`. */
export function findInsertionIndex(
  townIds: readonly string[],
  townId: string,
  roadOrderIds: readonly string[],
): number {
  const town = getTown(townId);
  const roadIndex = roadOrderIds.indexOf(townId);
  const earlierIds = roadIndex < 0 ? [] : roadOrderIds.slice(0, roadIndex);
  const laterIds = roadIndex < 0 ? [] : roadOrderIds.slice(roadIndex + 1);
  const candidates = townIds.slice(1).map((nextId, previousIndex) => {
    const index = previousIndex + 1;
    const previous = getTown(getStop(townIds, previousIndex));
    const next = getTown(nextId);
    const misorderedIds = townIds.filter((id, stopIndex) =>
      (stopIndex < index ? laterIds : earlierIds).includes(id),
    );
    const detourKm =
      getDistanceKm(previous, town) + getDistanceKm(town, next) - getDistanceKm(previous, next);
    return { index, misorderedCount: misorderedIds.length, detourKm };
  });
  candidates.sort((a, b) => a.misorderedCount - b.misorderedCount || a.detourKm - b.detourKm);
  return getStop(candidates, 0).index;
}

import { getDistanceKm } from '@ayari/domain/towns/geography';
import type { Town } from '@ayari/domain/towns/towns';

/** Returns the cities of a row of mainRoads.ts. Among namesakes, it takes the nearest to the last. */
export function resolveRoad(road: string, towns: readonly Town[]): Town[] {
  const cities = towns.filter((town) => road.startsWith(town.country) && town.id === town.city_id);
  const resolved: Town[] = [];
  for (const name of road.slice(3).split(', ')) {
    const previous = resolved.at(-1);
    const [city] = cities
      .filter((town) => town.name === name)
      .sort((a, b) => (previous ? getDistanceKm(previous, a) - getDistanceKm(previous, b) : 0));
    if (!city) throw new Error(`Name "${name}" of road "${road}" matches no city`);
    resolved.push(city);
  }
  return resolved;
}

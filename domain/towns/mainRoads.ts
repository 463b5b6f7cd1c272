import { getDistanceKm } from './geography';
import townIndexesByRoad from './mainRoads.generated.json';
import { getTownAtIndex, type Town } from './towns';

let mainRoads: Town[][] | undefined;

/** Each listed road, as its cities in order. The list is scripts/towns/mainRoads.ts. */
export function listMainRoads(): Town[][] {
  return (mainRoads ??= townIndexesByRoad.map((townIndexes) => townIndexes.map(getTownAtIndex)));
}

function listAdjacentCities(cityId: string): Town[] {
  return listMainRoads().flatMap((road) =>
    road.filter((_, index) => road[index - 1]?.id === cityId || road[index + 1]?.id === cityId),
  );
}

/** The shortest path over the listed roads, by Dijkstra's algorithm, unless it exceeds `maxKm`. */
export function findMainRoadPath(
  origin: Town,
  destination: Town,
  maxKm: number,
): Town[] | undefined {
  const queue = [{ end: origin, towns: [origin], lengthKm: 0 }];
  const visitedIds = new Set<string>();
  for (let path = queue.pop(); path && path.lengthKm <= maxKm; path = queue.pop()) {
    if (path.end.id === destination.id) return path.towns;
    if (visitedIds.has(path.end.id)) continue;
    visitedIds.add(path.end.id);
    for (const end of listAdjacentCities(path.end.id)) {
      const lengthKm = path.lengthKm + getDistanceKm(path.end, end);
      queue.push({ end, towns: [...path.towns, end], lengthKm });
    }
    queue.sort((a, b) => b.lengthKm - a.lengthKm);
  }
  return undefined;
}

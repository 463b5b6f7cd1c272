import { getDistanceKm } from './geography';
import type { Town } from './towns';

interface Path {
  end: Town;
  cost: number;
  previous?: Path;
}

const MAX_WAYPOINT_COUNT = 60;
/** Assumed for a town whose population the source does not give. */
const DEFAULT_POPULATION = 3000;
/** Larger cities attract roads no more than one of this size. */
const MAX_LOG_POPULATION = 13;
const POPULATION_DISCOUNT_EXPONENT = 0.05;
/** An edge of this length costs twice as much per kilometre as a very short one. */
const EDGE_DOUBLING_KM = 150;
const BORDER_PENALTY_KM = 100;

export function getLogPopulation(town: Town): number {
  return Math.log(town.population || DEFAULT_POPULATION);
}

function getEdgeCost(start: Town, end: Town): number {
  const distanceKm = getDistanceKm(start, end);
  const borderKm = start.country === end.country ? 0 : BORDER_PENALTY_KM;
  const logPopulationSum =
    Math.min(getLogPopulation(start), MAX_LOG_POPULATION) +
    Math.min(getLogPopulation(end), MAX_LOG_POPULATION);
  const discount = Math.exp(-POPULATION_DISCOUNT_EXPONENT * logPopulationSum);
  return (distanceKm * (1 + distanceKm / EDGE_DOUBLING_KM) + borderKm) * discount;
}

function extendCheapestPath(paths: Path[], end: Town): Path {
  return paths
    .map((previous) => ({ end, previous, cost: previous.cost + getEdgeCost(previous.end, end) }))
    .reduce((cheapest, path) => (path.cost < cheapest.cost ? path : cheapest));
}

function listPathTowns(path: Path | undefined): Town[] {
  return path ? [...listPathTowns(path.previous), path.end] : [];
}

/**
 * Estimates the main road from `origin` to `destination`, both included. Main roads link large
 * towns that are near each other, so this is the shortest path under a cost that favours such
 * edges. `candidates` is ordered by population, largest first.
 */
export function estimateRoad(origin: Town, destination: Town, candidates: Town[]): Town[] {
  const waypoints = candidates
    .slice(0, MAX_WAYPOINT_COUNT)
    .map((town) => ({
      town,
      progressKm: getDistanceKm(origin, town) - getDistanceKm(town, destination),
    }))
    .sort((a, b) => a.progressKm - b.progressKm);
  const paths: Path[] = [{ end: origin, cost: 0 }];
  for (const { town } of waypoints) paths.push(extendCheapestPath(paths, town));
  return listPathTowns(extendCheapestPath(paths, destination));
}

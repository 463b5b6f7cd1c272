import { estimateStops, getRoadPosition } from '@ayari/domain/towns/suggestStops';
import { listTowns, type Town } from '@ayari/domain/towns/towns';
import { HELD_OUT_ROADS, TUNING_ROADS } from './mainRoads';
import { resolveRoad } from './resolveRoad';

type StopSelector = (origin: Town, destination: Town) => Town[];

function selectBaselineStops(origin: Town, destination: Town): Town[] {
  return listTowns()
    .filter((town) => town.id === town.city_id)
    .map((town) => ({ town, ...getRoadPosition(town, [origin, destination]) }))
    .filter(({ progress, offsetKm }) => offsetKm <= 60 && progress > 0.05 && progress < 0.95)
    .map(({ town, offsetKm }) => ({ town, score: Math.log(town.population + 1) - offsetKm / 15 }))
    .sort((a, b) => b.score - a.score)
    .slice(0, 8)
    .map(({ town }) => town);
}

function measureRecall(roads: string[], selectStops: StopSelector): string {
  const outcomes = roads.flatMap((road) => {
    const [origin, ...stops] = resolveRoad(road, listTowns());
    const destination = stops.pop();
    if (!origin || !destination) throw new Error(`Road "${road}" has fewer than two cities`);
    const selectedIds = selectStops(origin, destination).map(({ id }) => id);
    return stops.map(({ id }) => selectedIds.includes(id));
  });
  const foundCount = outcomes.filter(Boolean).length;
  return `${foundCount} of ${outcomes.length} (${Math.round((100 * foundCount) / outcomes.length)}%)`;
}

console.table(
  Object.entries({ tuning: TUNING_ROADS, heldOut: HELD_OUT_ROADS }).map(([name, roads]) => ({
    roads: `${roads.length} ${name}`,
    baseline: measureRecall(roads, selectBaselineStops),
    estimate: measureRecall(roads, estimateStops),
  })),
);

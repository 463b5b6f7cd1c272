import { estimateRoad, getLogPopulation } from './estimateRoad';
import { getDistanceKm, listTownsWithin, RADIANS_PER_DEGREE, type Point } from './geography';
import { getTown, type Town } from './towns';

interface RoadPosition {
  /** The index of the nearest road segment plus the fraction of it that precedes the point. */
  progress: number;
  offsetKm: number;
}

interface Candidate {
  town: Town;
  progress: number;
  score: number;
}

const MAX_SUGGESTION_COUNT = 8;
const MAX_DETOUR_RATIO = 1.3;
const DETOUR_ALLOWANCE_KM = 20;

// Scores are in units of ln(population).
const MIN_SCORE = 5;
const OFFSET_KM_PER_POINT = 6;
const MAX_PROXIMITY_PENALTY = 4;
/** A candidate is penalised within this share of the trip's length of a selected town. */
const SPACING_RATIO = 0.08;

function listCitiesBetween(origin: Town, destination: Town): Town[] {
  const directKm = getDistanceKm(origin, destination);
  const maxKm = directKm * MAX_DETOUR_RATIO + DETOUR_ALLOWANCE_KM;
  return listTownsWithin(interpolatePoint(origin, destination, 0.5), maxKm / 2).filter((town) => {
    if (town.id !== town.city_id || [origin.city_id, destination.city_id].includes(town.id))
      return false;
    const beforeKm = getDistanceKm(origin, town);
    const afterKm = getDistanceKm(town, destination);
    return beforeKm < directKm && afterKm < directKm && beforeKm + afterKm <= maxKm;
  });
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** The fraction of the segment from `start` to `end` at which it is nearest to `point`. */
function projectOntoSegment(point: Point, start: Point, end: Point): number {
  const lngWeight = Math.cos(start.lat * RADIANS_PER_DEGREE) ** 2;
  const getDotProduct = ({ lat, lng }: Point) =>
    (lat - start.lat) * (end.lat - start.lat) +
    (lng - start.lng) * (end.lng - start.lng) * lngWeight;
  const squaredLength = getDotProduct(end);
  return squaredLength === 0 ? 0 : Math.max(0, Math.min(1, getDotProduct(point) / squaredLength));
}

function getRoadPosition(point: Point, road: Point[]): RoadPosition {
  return road
    .map((start, index) => {
      const end = road[index + 1] ?? start;
      const fraction = projectOntoSegment(point, start, end);
      const offsetKm = getDistanceKm(point, interpolatePoint(start, end, fraction));
      return { progress: index + fraction, offsetKm };
    })
    .reduce((nearest, position) => (position.offsetKm < nearest.offsetKm ? position : nearest));
}

/** Selects greedily by score, with a penalty that spreads the stops along the road. */
function selectStops(candidates: Candidate[], origin: Town, destination: Town): Candidate[] {
  const spacingKm = getDistanceKm(origin, destination) * SPACING_RATIO;
  const selected: Candidate[] = [];
  while (selected.length < MAX_SUGGESTION_COUNT) {
    const routeTowns = [origin, destination, ...selected.map(({ town }) => town)];
    const [best] = candidates
      .filter(({ town }) => !routeTowns.includes(town))
      .map((candidate) => {
        const gapKm = Math.min(...routeTowns.map((town) => getDistanceKm(town, candidate.town)));
        const penalty = MAX_PROXIMITY_PENALTY * Math.max(0, 1 - gapKm / spacingKm);
        return { ...candidate, score: candidate.score - penalty };
      })
      .sort((a, b) => b.score - a.score);
    if (!best || best.score < MIN_SCORE) break;
    selected.push(best);
  }
  return selected;
}

/** Returns up to 8 cities that the road from `fromId` to `toId` likely passes, in road order. */
export function suggestStops(fromId: string, toId: string): Town[] {
  const origin = getTown(fromId);
  const destination = getTown(toId);
  const cities = listCitiesBetween(origin, destination);
  const road = estimateRoad(origin, destination, cities);
  const candidates = cities
    .filter((town) => road.some(({ country }) => country === town.country))
    .map((town) => {
      const { progress, offsetKm } = getRoadPosition(town, road);
      return { town, progress, score: getLogPopulation(town) - offsetKm / OFFSET_KM_PER_POINT };
    })
    .filter(({ score }) => score >= MIN_SCORE);
  return selectStops(candidates, origin, destination)
    .sort((a, b) => a.progress - b.progress)
    .map(({ town }) => town);
}

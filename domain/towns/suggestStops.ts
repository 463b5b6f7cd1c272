import { LIMITS } from '../limits';
import { estimateRoad, getLogPopulation } from './estimateRoad';
import { getDistanceKm, listTownsWithin, RADIANS_PER_DEGREE, type Point } from './geography';
import { findMainRoadPath } from './mainRoads';
import { getCityId, getTown, type Town } from './towns';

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

const MAX_DETOUR_RATIO = 1.3;
const MAX_MAIN_ROAD_DETOUR_RATIO = 1.4;
const DETOUR_ALLOWANCE_KM = 20;

// Scores are in units of ln(population).
const MIN_SCORE = 5;
const MAIN_ROAD_BONUS = 8;
const MAIN_ROAD_PENALTY_PER_KM = 1.5;
const ESTIMATED_ROAD_PENALTY_PER_KM = 0.05;
const STRAIGHT_LINE_PENALTY_PER_KM = 0.025;
const MAX_STRAIGHT_LINE_OFFSET_KM = 150;
const MAX_PROXIMITY_PENALTY = 3;
/** A candidate is penalised within this share of the trip's length of a selected town. */
const SPACING_RATIO = 0.1;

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

export function getRoadPosition(point: Point, road: Point[]): RoadPosition {
  return road
    .map((start, index) => {
      const end = road[index + 1] ?? start;
      const fraction = projectOntoSegment(point, start, end);
      const offsetKm = getDistanceKm(point, interpolatePoint(start, end, fraction));
      return { progress: index + fraction, offsetKm };
    })
    .reduce((nearest, position) => (position.offsetKm < nearest.offsetKm ? position : nearest));
}

/** A road that stays in one country has no stops abroad, however near the border it runs. */
function isReachable(town: Town, road: Town[]): boolean {
  const countries = new Set(road.map(({ country }) => country));
  return countries.size > 1 || countries.has(town.country);
}

/** Selects greedily by score, with a penalty that spreads the stops along the road. */
function selectStops(candidates: Candidate[], origin: Town, destination: Town): Town[] {
  const spacingKm = getDistanceKm(origin, destination) * SPACING_RATIO;
  const selected: Candidate[] = [];
  while (selected.length < LIMITS.suggestedStops) {
    const routeTowns = [origin, destination, ...selected.map(({ town }) => town)];
    const [best] = candidates
      .filter(({ town, score }) => score >= MIN_SCORE && !routeTowns.includes(town))
      .map((candidate) => {
        const gapKm = Math.min(...routeTowns.map((town) => getDistanceKm(town, candidate.town)));
        const penalty = MAX_PROXIMITY_PENALTY * Math.max(0, 1 - gapKm / spacingKm);
        return { ...candidate, score: candidate.score - penalty };
      })
      .sort((a, b) => b.score - a.score);
    if (!best || best.score < MIN_SCORE) break;
    selected.push(best);
  }
  return selected.sort((a, b) => a.progress - b.progress).map(({ town }) => town);
}

function listMainRoadStops(origin: Town, destination: Town, road: Town[]): Town[] {
  const isListed = (town: Town) => road.some(({ id }) => id === town.id);
  const otherCities = listCitiesBetween(origin, destination).filter(
    (town) => !isListed(town) && isReachable(town, road),
  );
  const candidates = [...road.slice(1, -1), ...otherCities].map((town) => {
    const { progress, offsetKm } = getRoadPosition(town, road);
    const roadScore = isListed(town) ? MAIN_ROAD_BONUS : -offsetKm * MAIN_ROAD_PENALTY_PER_KM;
    return { town, progress, score: getLogPopulation(town) + roadScore };
  });
  return selectStops(candidates, origin, destination);
}

/** Uses positions and populations only. The straight line hedges against a wrong road estimate. */
export function estimateStops(origin: Town, destination: Town): Town[] {
  const cities = listCitiesBetween(origin, destination);
  const road = estimateRoad(origin, destination, cities);
  const candidates = cities
    .filter((town) => isReachable(town, road))
    .map((town) => {
      const { progress, offsetKm } = getRoadPosition(town, road);
      const lineOffsetKm = Math.min(
        getRoadPosition(town, [origin, destination]).offsetKm,
        MAX_STRAIGHT_LINE_OFFSET_KM,
      );
      const penalty =
        offsetKm * ESTIMATED_ROAD_PENALTY_PER_KM + lineOffsetKm * STRAIGHT_LINE_PENALTY_PER_KM;
      return { town, progress, score: getLogPopulation(town) - penalty };
    });
  return selectStops(candidates, origin, destination);
}

/** Returns the main cities that the road from `fromId` to `toId` likely passes, in road order. */
export function suggestStops(fromId: string, toId: string): Town[] {
  const origin = getTown(getCityId(fromId));
  const destination = getTown(getCityId(toId));
  const road = findMainRoadPath(
    origin,
    destination,
    getDistanceKm(origin, destination) * MAX_MAIN_ROAD_DETOUR_RATIO,
  );
  return road ? listMainRoadStops(origin, destination, road) : estimateStops(origin, destination);
}

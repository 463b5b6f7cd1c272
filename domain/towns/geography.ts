import { filterTownsByPosition, getTown, type Town } from './towns';

export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

const NEARBY_RADIUS_KM = 300;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(a: Point, b: Point): number {
  const latSine = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const lngScale = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latSine * latSine + lngScale * lngSine * lngSine);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function getBounds(points: readonly Point[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  };
}

/** The towns and suburbs within `radiusKm` of `center`, most populous first. */
export function listTownsWithin(center: Point, radiusKm: number): Town[] {
  const radiusDegrees = radiusKm / KM_PER_DEGREE;
  return filterTownsByPosition(
    (lat, lng) =>
      Math.abs(lat - center.lat) <= radiusDegrees &&
      getDistanceKm(center, { lat, lng }) <= radiusKm,
  );
}

function listTownsByDistance(center: Point): Town[] {
  return listTownsWithin(center, NEARBY_RADIUS_KM)
    .map((town) => ({ town, distanceKm: getDistanceKm(center, town) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ town }) => town);
}

/** The town or suburb nearest to `point`, if one lies within NEARBY_RADIUS_KM. */
export function findNearestTown(point: Point): Town | undefined {
  return listTownsByDistance(point)[0];
}

/** Up to `count` cities near `townId`, nearest first, without suburbs or its own city. */
export function listNearbyTowns(townId: string, count: number): Town[] {
  const origin = getTown(townId);
  return listTownsByDistance(origin)
    .filter((town) => town.id === town.city_id && town.id !== origin.city_id)
    .slice(0, count);
}

import { getBounds, RADIANS_PER_DEGREE, type Point } from '@ayari/domain/towns/geography';

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const HORIZONTAL_PADDING = 48;
const VERTICAL_PADDING = 34;
/** Keeps the scale finite for a single town, and neighbouring towns in their surroundings. */
const MIN_SPAN_DEGREES = 0.4;

/** The centre and extent of `points`, named as react-native-maps names a region. */
export function getRegion(points: Point[]) {
  const { south, north, west, east } = getBounds(points);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max(north - south, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max(east - west, MIN_SPAN_DEGREES),
  };
}

/** Returns an equirectangular projection that centres `points` in `size`, north up. */
export function createProjection(points: Point[], size: Size): (point: Point) => Pixel {
  const region = getRegion(points);
  const lngScale = Math.cos(region.latitude * RADIANS_PER_DEGREE);
  const pixelsPerDegree = Math.min(
    (size.width - 2 * HORIZONTAL_PADDING) / (region.longitudeDelta * lngScale),
    (size.height - 2 * VERTICAL_PADDING) / region.latitudeDelta,
  );
  return ({ lat, lng }) => ({
    x: size.width / 2 + (lng - region.longitude) * lngScale * pixelsPerDegree,
    y: size.height / 2 - (lat - region.latitude) * pixelsPerDegree,
  });
}

import { getBounds, type Bounds, type Point } from './geography';
import encodedOutlines from './outlines.generated.json';

export interface Outline {
  points: Point[];
  bounds: Bounds;
}

// An encoded outline alternates latitude and longitude, each as a delta from the previous point.
// A small delta is one of DELTA_LETTERS, and any other is a signed decimal number.
export const DELTA_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
export const ZERO_DELTA_INDEX = DELTA_LETTERS.indexOf('a');
/** Deltas are in fiftieths of a degree, about 2 km. */
export const OUTLINE_SCALE = 50;

const ENCODED_POINT = /([A-Za-z]|[+-]\d+)([A-Za-z]|[+-]\d+)/g;

let outlines: Outline[] | undefined;

function parseDelta(token: string): number {
  return token.length === 1 ? DELTA_LETTERS.indexOf(token) - ZERO_DELTA_INDEX : Number(token);
}

function parseOutline(encodedOutline: string): Outline {
  let lat = 0;
  let lng = 0;
  const points = Array.from(
    encodedOutline.matchAll(ENCODED_POINT),
    ([, latToken = '', lngToken = '']) => {
      lat += parseDelta(latToken);
      lng += parseDelta(lngToken);
      return { lat: lat / OUTLINE_SCALE, lng: lng / OUTLINE_SCALE };
    },
  );
  return { points, bounds: getBounds(points) };
}

/** One closed ring for each African country and each of its larger islands. */
export function listOutlines(): Outline[] {
  return (outlines ??= encodedOutlines.map(parseOutline));
}

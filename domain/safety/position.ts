import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Point } from '../towns/geography';

/** Five decimal places of a degree are about one metre. */
const COORDINATE_DECIMALS = 5;

interface PositionAge {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** A unit is used from two of it upwards, so that 119 minutes never read as one hour. */
export function getPositionAge(ageMs: number): PositionAge {
  if (ageMs < 2 * MINUTE_MS) return { unit: 'now', count: 0 };
  if (ageMs < 2 * HOUR_MS) return { unit: 'minutes', count: Math.floor(ageMs / MINUTE_MS) };
  if (ageMs < 2 * DAY_MS) return { unit: 'hours', count: Math.floor(ageMs / HOUR_MS) };
  return { unit: 'days', count: Math.floor(ageMs / DAY_MS) };
}

/** The coordinates stay legible in the URL, for a recipient whose phone has no browser. */
export function getMapUrl({ lat, lng }: Point): string {
  const coordinates = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS));
  return `https://maps.google.com/?q=${coordinates.join(',')}`;
}

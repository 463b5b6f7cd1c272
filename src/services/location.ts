import { MINUTE_MS, SECOND_MS } from '@ayari/domain/time/durations';
import type { Point } from '@ayari/domain/towns/geography';
import * as Location from 'expo-location';
import { resolveWithin } from '../utils/resolveWithin';

export interface Position extends Point {
  measuredAtMs: number;
}

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, measuredAtMs: timestamp };
}

/** Never prompts. */
export async function hasLocationPermission(): Promise<boolean> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  return permission?.granted ?? false;
}

export async function requestLocationPermission(): Promise<boolean> {
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  return permission?.granted ?? false;
}

/** The system's cached position, or null. Never prompts, waits for a fix or rejects. */
export async function getLastKnownPosition(maxAgeMs?: number): Promise<Position | null> {
  const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }).catch(() => null);
  return location && toPosition(location);
}

/** Needs permission. Null if location services are off or give no fix before the timeout. */
export async function getCurrentPosition(): Promise<Position | null> {
  const recentPosition = await getLastKnownPosition(MAX_POSITION_AGE_MS);
  if (recentPosition) return recentPosition;

  const position = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  }).then(toPosition, () => null);
  return resolveWithin(position, POSITION_TIMEOUT_MS, null);
}

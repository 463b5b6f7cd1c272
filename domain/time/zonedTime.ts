import { DAY_MS, MINUTE_MS } from './durations';
import generatedOffsets from './zoneOffsets.generated.json';

interface OffsetPeriod {
  offsetMinutes: number;
  /** Null for a zone's last period. */
  untilMs: number | null;
}

// Bundled so that phone and server agree: Hermes has no zone data, and Node's can be stale.
const PERIODS_BY_ZONE: Record<string, OffsetPeriod[]> = generatedOffsets;

function getOffsetMs(instantMs: number, timeZone: string): number {
  const period = PERIODS_BY_ZONE[timeZone]?.find(
    ({ untilMs }) => untilMs === null || instantMs < untilMs,
  );
  if (!period) throw new Error(`Unknown timeZone "${timeZone}"`);
  return period.offsetMinutes * MINUTE_MS;
}

function toLocalIsoString(instantMs: number, timeZone: string): string {
  return new Date(instantMs + getOffsetMs(instantMs, timeZone)).toISOString();
}

/** Returns the date in `timeZone` as 'YYYY-MM-DD'. */
export function getLocalDate(instantMs: number, timeZone: string): string {
  return toLocalIsoString(instantMs, timeZone).slice(0, 10);
}

/** Returns the time in `timeZone` as 'HH:mm'. */
export function getLocalTime(instantMs: number, timeZone: string): string {
  return toLocalIsoString(instantMs, timeZone).slice(11, 16);
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` ('YYYY-MM-DD') and `time`
 * ('HH:mm'). At an offset transition, a repeated time means its first occurrence, and a skipped
 * time moves forward by the gap.
 */
export function toInstantMs(date: string, time: string, timeZone: string): number {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const previousOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const nextOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (validOffsetMs ?? previousOffsetMs);
}

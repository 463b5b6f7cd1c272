import moment from 'moment-timezone';

const START_MS = Date.UTC(2024, 0, 1);
const END_MS = Date.UTC(2050, 0, 1);

function listOffsetPeriods(timeZone: string) {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`moment-timezone has no timeZone "${timeZone}"`);
  return zone.untils
    .filter((untilMs) => untilMs === Infinity || (untilMs > START_MS && untilMs < END_MS))
    .map((untilMs) => ({
      // moment-timezone counts minutes west of UTC.
      offsetMinutes: -zone.utcOffset(Math.min(untilMs, Number.MAX_SAFE_INTEGER) - 1),
      untilMs: Number.isFinite(untilMs) ? untilMs : null,
    }));
}

/** Returns the table that domain/time/zonedTime.ts reads. */
export function buildZoneOffsets(timeZones: string[]) {
  return Object.fromEntries(
    [...new Set(timeZones)].sort().map((timeZone) => [timeZone, listOffsetPeriods(timeZone)]),
  );
}

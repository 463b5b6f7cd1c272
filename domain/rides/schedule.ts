import { addDaysToDate, getWeekday, listDates } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { getLocalDate, toInstantMs } from '../time/zonedTime';
import { getTown } from '../towns/towns';
import type { Recurrence, RideDraft, StopDraft } from './contract';
import type { RideStop } from './documents';
import { getStop, listLegDistancesKm } from './route';

/** About 65 km/h on a road that is a quarter longer than the straight line. */
const STRAIGHT_LINE_SPEED_KMH = 52;
const ESTIMATE_STEP_MINUTES = 5;

export type Schedule = Pick<RideDraft, 'stops' | 'date' | 'time'>;

function estimateLegMinutes(distanceKm: number): number {
  const minutes = (distanceKm / STRAIGHT_LINE_SPEED_KMH) * 60;
  return Math.max(1, Math.round(minutes / ESTIMATE_STEP_MINUTES)) * ESTIMATE_STEP_MINUTES;
}

/** Minutes after departure at each stop: the driver's own, or an estimate from the previous stop. */
export function listStopOffsets(
  stops: readonly Pick<StopDraft, 'town_id' | 'offset_minutes'>[],
): number[] {
  const offsets = [0];
  listLegDistancesKm(stops.map((stop) => stop.town_id)).forEach((distanceKm, legIndex) => {
    const estimate = getStop(offsets, legIndex) + estimateLegMinutes(distanceKm);
    offsets.push(getStop(stops, legIndex + 1).offset_minutes ?? estimate);
  });
  return offsets;
}

export function getDepartureMs({ stops, date, time }: Schedule): number {
  return toInstantMs(date, time, getTown(getStop(stops, 0).town_id).time_zone);
}

export function buildItinerary(schedule: Schedule): RideStop[] {
  const departureMs = getDepartureMs(schedule);
  const offsets = listStopOffsets(schedule.stops);
  return schedule.stops.map(({ town_id, meeting_point }, index) => ({
    town_id,
    stop_at: departureMs + getStop(offsets, index) * MINUTE_MS,
    meeting_point,
  }));
}

/**
 * Sets the stop at `index` to the local `time`, and shifts the later stops by as much. The day is
 * the one closest to the estimate that keeps the stop after the previous one.
 */
export function setStopTime(schedule: Schedule, index: number, time: string): StopDraft[] {
  const itinerary = buildItinerary(schedule);
  const { town_id, stop_at } = getStop(itinerary, index);
  const timeZone = getTown(town_id).time_zone;
  const previousMs = getStop(itinerary, index - 1).stop_at;
  const distancesKm = listLegDistancesKm(itinerary.map((stop) => stop.town_id));
  const estimateMs = previousMs + estimateLegMinutes(getStop(distancesKm, index - 1)) * MINUTE_MS;
  const date = getLocalDate(estimateMs, timeZone);
  const [stopMs = stop_at] = listDates(addDaysToDate(date, -1), addDaysToDate(date, 1))
    .map((candidateDate) => toInstantMs(candidateDate, time, timeZone))
    .filter((candidateMs) => candidateMs > previousMs)
    .sort((a, b) => Math.abs(a - estimateMs) - Math.abs(b - estimateMs));
  const shiftMinutes = (stopMs - stop_at) / MINUTE_MS;
  const offsets = listStopOffsets(schedule.stops);
  return schedule.stops.map((stop, stopIndex) => {
    const isShifted = stopIndex === index || (stopIndex > index && stop.offset_minutes !== null);
    return isShifted
      ? { ...stop, offset_minutes: getStop(offsets, stopIndex) + shiftMinutes }
      : stop;
  });
}

/** `firstDate`, then every later date up to `repeat.until_date` that falls on a chosen weekday. */
export function listDepartureDates(firstDate: string, repeat: Recurrence | null): string[] {
  if (!repeat) return [firstDate];
  const laterDates = listDates(addDaysToDate(firstDate, 1), repeat.until_date);
  return [firstDate, ...laterDates.filter((date) => repeat.weekdays.includes(getWeekday(date)))];
}

/** The time at which a driver who runs `delayMinutes` late is expected. */
export function applyDelay(scheduledMs: number, delayMinutes: number): number {
  return scheduledMs + delayMinutes * MINUTE_MS;
}

import { z } from 'zod/v3';
import { DAY_MS } from './durations';

// Dates are 'YYYY-MM-DD' strings. Arithmetic is in UTC, where every day has 24 hours, so no result
// depends on the time zone of the device.

/** A date that exists: '2027-02-29' is rejected. */
export const dateSchema = z.string().date('date_invalid');

/** A 24-hour time of day, 'HH:mm'. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_invalid');

function toUtcMidnightMs(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(toUtcMidnightMs(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Counts both `start` and `end`. The result is 0 or negative if `end` precedes `start`. */
export function countDaysInclusive(start: string, end: string): number {
  return (toUtcMidnightMs(end) - toUtcMidnightMs(start)) / DAY_MS + 1;
}

/** Every date from `start` to `end`, both included. Empty if `end` precedes `start`. */
export function listDates(start: string, end: string): string[] {
  const length = Math.max(0, countDaysInclusive(start, end));
  return Array.from({ length }, (_, index) => addDaysToDate(start, index));
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: string): number {
  return new Date(toUtcMidnightMs(date)).getUTCDay();
}

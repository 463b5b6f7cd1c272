import { addDaysToDate, getWeekday, listDates } from '../time/calendar';
import type { DateRange } from './documents';

// A month is a 'YYYY-MM' string.

const DAYS_PER_WEEK = 7;

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** The Monday-to-Sunday weeks that cover `month`, with the adjacent months' dates that fill them. */
export function listMonthWeeks(month: string): string[][] {
  const firstDate = `${month}-01`;
  const daysSinceMonday = (getWeekday(firstDate) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weeks: string[][] = [];
  let monday = addDaysToDate(firstDate, -daysSinceMonday);
  while (getMonth(monday) <= month) {
    weeks.push(listDates(monday, addDaysToDate(monday, DAYS_PER_WEEK - 1)));
    monday = addDaysToDate(monday, DAYS_PER_WEEK);
  }
  return weeks;
}

/** A later `date` extends a one-day range. Any other `date` starts a new one. */
export function selectRangeDate(range: DateRange | null, date: string): DateRange {
  const isExtension =
    range !== null && range.start_date === range.end_date && date > range.end_date;
  return { start_date: isExtension ? range.start_date : date, end_date: date };
}

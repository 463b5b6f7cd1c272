import { needsRebooking } from '../rides/actions';
import type { Booking } from '../rides/documents';
import { getStopDate } from '../rides/search';
import { addDaysToDate, listDates } from '../time/calendar';
import { rollDateForward, type SearchCriteria } from './criteria';

const LATER_DAY_COUNT = 3;

export interface RebookingSearch {
  criteria: SearchCriteria;
  /** `criteria.date` and the days that follow it. */
  dates: string[];
}

/** The search that replaces a lost seat. `undefined` if none was lost, or its days have passed. */
export function getRebookingSearch(booking: Booking, nowMs: number): RebookingSearch | undefined {
  if (!needsRebooking(booking, nowMs)) return undefined;
  const bookedCriteria = {
    fromTownId: booking.from_town_id,
    toTownId: booking.to_town_id,
    date: getStopDate({ town_id: booking.from_town_id, stop_at: booking.board_at }),
    seats: booking.seats,
    womenOnly: booking.women_only,
  };
  const criteria = rollDateForward(bookedCriteria, nowMs);
  const dates = listDates(criteria.date, addDaysToDate(bookedCriteria.date, LATER_DAY_COUNT));
  return dates.length > 0 ? { criteria, dates } : undefined;
}

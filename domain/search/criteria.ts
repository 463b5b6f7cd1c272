import { z } from 'zod/v3';
import { LIMITS } from '../limits';
import { seatCountSchema } from '../rides/contract';
import { dateSchema } from '../time/calendar';
import { getLocalDate } from '../time/zonedTime';
import { getCityId, getTown, townIdSchema } from '../towns/towns';

const RECENT_SEARCH_COUNT = 5;

export const searchCriteriaSchema = z.object({
  fromTownId: townIdSchema,
  toTownId: townIdSchema,
  /** In the time zone of `fromTownId`. */
  date: dateSchema,
  seats: seatCountSchema,
  womenOnly: z.boolean(),
});

export type SearchCriteria = z.output<typeof searchCriteriaSchema>;

export interface SearchIssue {
  code: 'search_same_city' | 'search_date_out_of_range';
  params: Record<string, string>;
}

/** From today in the town until the last day on which a ride can leave. */
export function getSearchDateRange(fromTownId: string, nowMs: number) {
  const timeZone = getTown(fromTownId).time_zone;
  return {
    minDate: getLocalDate(nowMs, timeZone),
    maxDate: getLocalDate(nowMs + LIMITS.departureHorizonMs, timeZone),
  };
}

/** The rules that span fields, for the search form and for a new alert. */
export function findSearchIssue(criteria: SearchCriteria, nowMs: number): SearchIssue | undefined {
  const cityId = getCityId(criteria.fromTownId);
  if (cityId === getCityId(criteria.toTownId)) {
    return { code: 'search_same_city', params: { town: getTown(cityId).name } };
  }
  const { minDate, maxDate } = getSearchDateRange(criteria.fromTownId, nowMs);
  if (criteria.date < minDate || criteria.date > maxDate) {
    return { code: 'search_date_out_of_range', params: { min_date: minDate, max_date: maxDate } };
  }
  return undefined;
}

/** Replaces a past date with today. */
export function rollDateForward(criteria: SearchCriteria, nowMs: number): SearchCriteria {
  const { minDate } = getSearchDateRange(criteria.fromTownId, nowMs);
  return criteria.date < minDate ? { ...criteria, date: minDate } : criteria;
}

/** Most recent first, with one entry per route. */
export function addRecentSearch(
  searches: readonly SearchCriteria[],
  criteria: SearchCriteria,
): SearchCriteria[] {
  const otherRoutes = searches.filter(
    (search) => search.fromTownId !== criteria.fromTownId || search.toTownId !== criteria.toTownId,
  );
  return [criteria, ...otherRoutes].slice(0, RECENT_SEARCH_COUNT);
}

import type { FailureParams } from '../errors';
import { LIMITS } from '../limits';
import { addDaysToDate, countDaysInclusive } from '../time/calendar';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getLocalDate, getLocalTime } from '../time/zonedTime';
import { getCityId, getTown } from '../towns/towns';
import type { DraftIssueCode, Recurrence, RideDraft } from './contract';
import type { Ride } from './documents';
import { getStop, listRideCurrencies } from './route';
import {
  buildItinerary,
  getDepartureMs,
  listDepartureDates,
  listStopOffsets,
  type Schedule,
} from './schedule';
import { getStopDate } from './search';

/** A broken rule: the server's refusal, and the field beside which a form shows its text. */
export interface DraftIssue {
  field: keyof RideDraft | 'repeat';
  code: DraftIssueCode;
  params: FailureParams;
}

const DAYS_PER_WEEK = 7;
const HORIZON_PARAMS = { max: LIMITS.departureHorizonMs / DAY_MS };

function findStopIssue({ stops }: Schedule): DraftIssue | undefined {
  const cityIds = stops.map((stop) => getCityId(stop.town_id));
  const repeatedId = cityIds.find((id, index) => cityIds.indexOf(id) !== index);
  if (repeatedId) {
    return { field: 'stops', code: 'stop_repeated', params: { town: getTown(repeatedId).name } };
  }
  const offsets = listStopOffsets(stops);
  const isIncreasing = offsets.slice(1).every((offset, index) => offset > getStop(offsets, index));
  if (isIncreasing && getStop(offsets, -1) <= LIMITS.rideDurationMinutes) return undefined;
  const maxDayCount = (LIMITS.rideDurationMinutes * MINUTE_MS) / DAY_MS;
  return { field: 'stops', code: 'stop_times_invalid', params: { max: maxDayCount } };
}

function findDateIssue(
  draft: Schedule,
  repeat: Recurrence | null,
  nowMs: number,
): DraftIssue | undefined {
  const isTooFar = (date: string) =>
    getDepartureMs({ ...draft, date }) > nowMs + LIMITS.departureHorizonMs;
  if (getDepartureMs(draft) <= nowMs) return { field: 'time', code: 'departure_past', params: {} };
  if (isTooFar(draft.date)) {
    return { field: 'date', code: 'departure_too_far', params: HORIZON_PARAMS };
  }
  if (repeat && isTooFar(repeat.until_date)) {
    return { field: 'repeat', code: 'departure_too_far', params: HORIZON_PARAMS };
  }
  if (repeat && listDepartureDates(draft.date, repeat).length === 1) {
    return { field: 'repeat', code: 'repeat_dates_invalid', params: {} };
  }
  return undefined;
}

function findPriceIssue({ stops, currency, leg_prices }: RideDraft): DraftIssue | undefined {
  if (!listRideCurrencies(stops.map((stop) => stop.town_id)).includes(currency)) {
    return { field: 'currency', code: 'currency_not_on_route', params: {} };
  }
  if (leg_prices && leg_prices.length !== stops.length - 1) {
    return { field: 'leg_prices', code: 'leg_prices_invalid', params: {} };
  }
  return undefined;
}

/** The rules on stops and dates, which a form checks before the rest of the draft is valid. */
export function listScheduleIssues(
  schedule: Schedule,
  repeat: Recurrence | null,
  nowMs: number,
): DraftIssue[] {
  const issues = [findStopIssue(schedule), findDateIssue(schedule, repeat, nowMs)];
  return issues.filter((issue) => issue !== undefined);
}

/** Every rule that spans fields or depends on the time. */
export function listDraftIssues(
  draft: RideDraft,
  repeat: Recurrence | null,
  nowMs: number,
): DraftIssue[] {
  const issues = [...listScheduleIssues(draft, repeat, nowMs), findPriceIssue(draft)];
  return issues.filter((issue) => issue !== undefined);
}

/** The fields of a ride that follow from its draft. */
export function toRideFields(draft: RideDraft) {
  return {
    stops: draft.stops.map((stop) => stop.town_id),
    itinerary: buildItinerary(draft),
    depart_at: getDepartureMs(draft),
    seats_total: draft.seats_total,
    price_per_seat: draft.price_per_seat,
    leg_prices: draft.leg_prices,
    currency: draft.currency,
    car: draft.car,
    women_only: draft.women_only,
    instant_booking: draft.instant_booking,
    notes: draft.notes,
  } satisfies Partial<Ride>;
}

/** The inverse of `toRideFields`, for editing or offering again. `plate` is the manifest's. */
export function toRideDraft(ride: Ride, plate: string): RideDraft {
  const origin = getStop(ride.itinerary, 0);
  return {
    stops: ride.itinerary.map(({ town_id, stop_at, meeting_point }) => ({
      town_id,
      offset_minutes: (stop_at - ride.depart_at) / MINUTE_MS,
      meeting_point,
    })),
    date: getStopDate(origin),
    time: getLocalTime(ride.depart_at, getTown(origin.town_id).time_zone),
    seats_total: ride.seats_total,
    price_per_seat: ride.price_per_seat,
    leg_prices: ride.leg_prices,
    currency: ride.currency,
    car: ride.car,
    plate,
    women_only: ride.women_only,
    instant_booking: ride.instant_booking,
    notes: ride.notes,
  };
}

/** The return trip: the same stops, leg durations and leg prices in reverse order. */
export function reverseDraft(draft: RideDraft): RideDraft {
  const offsets = listStopOffsets(draft.stops);
  const stops = draft.stops.map((stop, index) => ({
    ...stop,
    offset_minutes: getStop(offsets, -1) - getStop(offsets, index),
  }));
  return {
    ...draft,
    stops: stops.reverse(),
    leg_prices: draft.leg_prices && [...draft.leg_prices].reverse(),
  };
}

function getOriginDate({ stops }: Schedule, instantMs: number): string {
  return getLocalDate(instantMs, getTown(getStop(stops, 0).town_id).time_zone);
}

/** `draft` on the next same weekday that is after both its own date and today. */
export function toRepeatDraft(draft: RideDraft, nowMs: number): RideDraft {
  const dayCount = countDaysInclusive(draft.date, getOriginDate(draft, nowMs));
  const weekCount = Math.max(1, Math.ceil(dayCount / DAYS_PER_WEEK));
  return { ...draft, date: addDaysToDate(draft.date, weekCount * DAYS_PER_WEEK) };
}

/** `draft` reversed, on the day after its arrival, and tomorrow at the earliest. */
export function toReturnDraft(draft: RideDraft, nowMs: number): RideDraft {
  const reversed = reverseDraft(draft);
  const arrivalMs = getStop(buildItinerary(draft), -1).stop_at;
  return {
    ...reversed,
    date: addDaysToDate(getOriginDate(reversed, Math.max(arrivalMs, nowMs)), 1),
  };
}

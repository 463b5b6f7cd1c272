import { DAY_MS } from '../time/durations';
import { formatRoute } from '../towns/formatRoute';
import type { ChatEvent, ChatTrip } from './documents';

/** Covers a long journey or a late return, and the thanks that follow. */
const TRIP_GRACE_PERIOD_MS = 3 * DAY_MS;

export function isTrip(event: ChatEvent): event is ChatTrip {
  return event.kind === 'booking' || event.kind === 'rental';
}

/** Whether a conversation is still about `trip`. */
export function isTripCurrent(trip: ChatTrip, nowMs: number): boolean {
  const endMs = trip.kind === 'booking' ? trip.board_at : Date.parse(trip.end_date);
  return nowMs < endMs + TRIP_GRACE_PERIOD_MS;
}

export function getTripTitle(trip: ChatTrip): string {
  if (trip.kind === 'rental') return trip.car_name;
  return formatRoute(trip.from_town_id, trip.to_town_id);
}

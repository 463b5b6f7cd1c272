import type { Ride } from '../rides/documents';
import { matchRide, type SegmentQuote } from '../rides/search';
import type { SearchCriteria } from '../search/criteria';
import type { RouteAlert } from './documents';

type AlertFields = Pick<RouteAlert, 'from_town' | 'to_town' | 'date' | 'seats' | 'women_only'>;

export function toSearchCriteria(alert: AlertFields): SearchCriteria {
  return {
    fromTownId: alert.from_town,
    toTownId: alert.to_town,
    date: alert.date,
    seats: alert.seats,
    womenOnly: alert.women_only,
  };
}

function hasGainedSeats(before: Ride, after: Ride): boolean {
  return (
    after.seats_total > before.seats_total ||
    after.leg_seats_taken.some((count, index) => count < (before.leg_seats_taken[index] ?? 0))
  );
}

/** The search keys under which a write may have made the ride match an alert that it did not. */
export function listAlertKeys(before: Ride | undefined, after: Ride): string[] {
  // A key holds neither the seat count nor women_only, so those changes affect every key.
  if (!before || before.women_only !== after.women_only || hasGainedSeats(before, after)) {
    return after.search_keys;
  }
  return after.search_keys.filter((key) => !before.search_keys.includes(key));
}

/** `undefined` unless `alert` should fire for `ride`. The caller checks gender and blocks. */
export function matchAlert(alert: RouteAlert, ride: Ride, nowMs: number): SegmentQuote | undefined {
  const isCandidate =
    nowMs < alert.due_at &&
    alert.user_id !== ride.driver_id &&
    ride.search_keys.includes(alert.search_key) &&
    (ride.women_only || !alert.women_only) &&
    !alert.notified_ride_ids.includes(ride.id);
  return isCandidate ? matchRide(ride, toSearchCriteria(alert), nowMs) : undefined;
}

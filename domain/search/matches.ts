import type { Ride } from '../rides/documents';
import { matchRide, type SegmentQuote } from '../rides/search';
import type { SearchCriteria } from './criteria';

export interface RideMatch extends SegmentQuote {
  ride: Ride;
}

/** The rides of a query result that the passenger can book, the first to reach her town first. */
export function listRideMatches(
  rides: readonly Ride[],
  criteria: SearchCriteria,
  blockedIds: readonly string[],
  nowMs: number,
): RideMatch[] {
  return rides
    .filter((ride) => !blockedIds.includes(ride.driver_id))
    .flatMap((ride) => {
      const quote = matchRide(ride, criteria, nowMs);
      return quote ? [{ ...quote, ride }] : [];
    })
    .sort((a, b) => a.fromStop.stop_at - b.fromStop.stop_at);
}

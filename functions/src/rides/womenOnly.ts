import type { Server } from '../core/server';
import { cancelFutureTrips } from './futureTrips';

/** For a user whose gender a moderator has corrected away from `female`. Idempotent. */
export function cancelWomenOnlyTrips(server: Server, uid: string): Promise<void> {
  return cancelFutureTrips(server, uid, (trip) => trip.women_only);
}

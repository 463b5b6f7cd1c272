import type { Server } from '../core/server';
import { queryBookings, queryLiveRides } from './queries';

/** True while `uid` has a live ride or booking, or a fare that is held or clearing. */
export async function hasUnfinishedRides(server: Server, uid: string): Promise<boolean> {
  const snapshots = await Promise.all([
    queryLiveRides(server, uid).limit(1).get(),
    queryBookings(server, 'driver', uid).where('is_settled', '==', false).limit(1).get(),
    queryBookings(server, 'passenger', uid).where('is_settled', '==', false).limit(1).get(),
  ]);
  return snapshots.some((snapshot) => !snapshot.empty);
}

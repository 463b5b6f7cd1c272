import type { Transaction } from '../core/transaction';
import { queryBookings, queryLiveRides } from './queries';

/** True while `uid` has a live ride or booking, or a fare that is held or clearing. */
export function hasUnfinishedRides(tx: Transaction, uid: string): Promise<boolean> {
  return tx.hasMatch([
    queryLiveRides(tx.server, uid),
    queryBookings(tx.server, 'driver', uid).where('is_settled', '==', false),
    queryBookings(tx.server, 'passenger', uid).where('is_settled', '==', false),
  ]);
}

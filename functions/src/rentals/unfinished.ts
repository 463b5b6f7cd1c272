import { RENTAL_ROLES } from '@ayari/domain/rentals/documents';
import type { Server } from '../core/server';
import { queryLiveRentals } from './queries';

/** True while `uid` is a party to a requested, approved or active rental. */
export async function hasUnfinishedRentals(server: Server, uid: string): Promise<boolean> {
  const snapshots = await Promise.all(
    RENTAL_ROLES.map((role) => queryLiveRentals(server, role, uid).limit(1).get()),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}

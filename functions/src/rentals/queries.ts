import type { RentalRole } from '@ayari/domain/rentals/documents';
import { LIVE_RENTAL_STATUSES } from '@ayari/domain/rentals/lifecycle';
import { getCollection } from '../core/collections';
import type { Server } from '../core/server';

export function queryRentals({ db }: Server, role: RentalRole, uid: string) {
  return getCollection(db, 'rentals').where(`${role}_id`, '==', uid);
}

export function queryLiveRentals(server: Server, role: RentalRole, uid: string) {
  return queryRentals(server, role, uid).where('status', 'in', LIVE_RENTAL_STATUSES);
}

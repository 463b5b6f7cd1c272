import type { Rental, RentalRole } from '@ayari/domain/rentals/documents';
import { CLOSED_RENTAL_STATUSES, LIVE_RENTAL_STATUSES } from '@ayari/domain/rentals/lifecycle';
import { orderBy, query, where } from 'firebase/firestore';
import { getCollection, type QueryBuilder } from './references';

interface RentalListArg {
  uid: string;
  role: RentalRole;
}

export const buildLiveRentalsQuery: QueryBuilder<RentalListArg, Rental> = (db, { uid, role }) =>
  query(
    getCollection(db, 'rentals'),
    where(`${role}_id`, '==', uid),
    where('status', 'in', LIVE_RENTAL_STATUSES),
    orderBy('start_date'),
  );

export const buildPastRentalsQuery: QueryBuilder<RentalListArg, Rental> = (db, { uid, role }) =>
  query(
    getCollection(db, 'rentals'),
    where(`${role}_id`, '==', uid),
    where('status', 'in', CLOSED_RENTAL_STATUSES),
    orderBy('closed_at', 'desc'),
  );

/** The requests that an owner has to answer, the first to expire first. */
export const buildRentalRequestsQuery: QueryBuilder<string, Rental> = (db, ownerId) =>
  query(
    getCollection(db, 'rentals'),
    where('owner_id', '==', ownerId),
    where('status', '==', 'requested'),
    orderBy('respond_by_at'),
  );

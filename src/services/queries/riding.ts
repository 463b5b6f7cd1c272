import type { TripCard } from '@ayari/domain/rides/documents';
import { query, where } from 'firebase/firestore';
import { getCollection, type QueryBuilder } from './references';

interface TripCardsArg {
  uid: string;
  /** From 1 to 30 ids. */
  bookingIds: string[];
}

export const buildTripCardsQuery: QueryBuilder<TripCardsArg, TripCard> = (db, arg) =>
  query(
    getCollection(db, 'tripCards'),
    where('passenger_id', '==', arg.uid),
    where('id', 'in', arg.bookingIds),
  );

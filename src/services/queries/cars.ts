import type { Car } from '@ayari/domain/rentals/documents';
import { getFilterKey, type CarFilter } from '@ayari/domain/rentals/search';
import { getCityId } from '@ayari/domain/towns/towns';
import { orderBy, query, where } from 'firebase/firestore';
import { getCollection, type QueryBuilder } from './references';

/** Dates are absent: the phone checks them against each car's own calendar. */
export interface CarSearchArg extends CarFilter {
  townId: string;
  maxDailyRate: number | null;
}

export const buildCarSearchQuery: QueryBuilder<CarSearchArg, Car> = (db, search) =>
  query(
    getCollection(db, 'cars'),
    where('is_listed', '==', true),
    where('city_id', '==', getCityId(search.townId)),
    where('filter_keys', 'array-contains', getFilterKey(search)),
    ...(search.maxDailyRate === null ? [] : [where('daily_rate', '<=', search.maxDailyRate)]),
    orderBy('daily_rate'),
  );

export const buildMyCarsQuery: QueryBuilder<string, Car> = (db, ownerId) =>
  query(
    getCollection(db, 'cars'),
    where('owner_id', '==', ownerId),
    where('status', 'in', ['active', 'paused']),
    orderBy('created_at', 'desc'),
  );

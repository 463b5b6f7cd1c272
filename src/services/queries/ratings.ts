import type { Rating } from '@ayari/domain/ratings/documents';
import { orderBy, query, where } from 'firebase/firestore';
import { getCollection, type QueryBuilder } from './references';

/** The visible ratings that a user has received, newest first. */
export const buildReviewsQuery: QueryBuilder<string, Rating> = (db, uid) =>
  query(
    getCollection(db, 'ratings'),
    where('to_user', '==', uid),
    where('is_hidden', '==', false),
    orderBy('created_at', 'desc'),
  );

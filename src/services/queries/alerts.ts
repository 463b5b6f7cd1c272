import type { RouteAlert } from '@ayari/domain/alerts/documents';
import { orderBy, query, where } from 'firebase/firestore';
import { getCollection, type QueryBuilder } from './references';

interface SearchAlertArg {
  uid: string;
  searchKey: string;
}

export const buildRouteAlertsQuery: QueryBuilder<string, RouteAlert> = (db, uid) =>
  query(getCollection(db, 'routeAlerts'), where('user_id', '==', uid), orderBy('date'));

/** At most one result. The rules would refuse a listener on a document that does not exist yet. */
export const buildSearchAlertQuery: QueryBuilder<SearchAlertArg, RouteAlert> = (db, arg) =>
  query(
    getCollection(db, 'routeAlerts'),
    where('user_id', '==', arg.uid),
    where('search_key', '==', arg.searchKey),
  );

import type { Booking, Ride } from '@ayari/domain/rides/documents';
import {
  CLOSED_BOOKING_STATUSES,
  CLOSED_RIDE_STATUSES,
  LIVE_BOOKING_STATUSES,
  LIVE_RIDE_STATUSES,
  SEATED_BOOKING_STATUSES,
  type TripRole,
} from '@ayari/domain/rides/lifecycle';
import { getSearchKey } from '@ayari/domain/rides/search';
import { orderBy, query, where } from 'firebase/firestore';
import { getCollection, type QueryBuilder } from './references';

export interface RideSearchArg {
  fromTownId: string;
  toTownId: string;
  /** The searched date, or the result of `listNearbyDates`. Never empty. */
  dates: string[];
  isFemale: boolean;
  /** The search toggle. It is ignored unless `isFemale`. */
  womenOnly: boolean;
}

export interface RideBookingsArg {
  rideId: string;
  uid: string;
  role: TripRole;
}

/** The rules refuse a query that could return a women-only ride, unless a woman sends it. */
function listWomenOnlyFilters({ isFemale, womenOnly }: RideSearchArg) {
  if (!isFemale) return [where('women_only', '==', false)];
  return womenOnly ? [where('women_only', '==', true)] : [];
}

export const buildRideSearchQuery: QueryBuilder<RideSearchArg, Ride> = (db, search) => {
  const keys = search.dates.map((date) => getSearchKey(search.fromTownId, search.toTownId, date));
  return query(
    getCollection(db, 'rides'),
    where('search_keys', 'array-contains-any', keys),
    ...listWomenOnlyFilters(search),
    orderBy('depart_at'),
  );
};

export const buildUpcomingRidesQuery: QueryBuilder<string, Ride> = (db, driverId) =>
  query(
    getCollection(db, 'rides'),
    where('driver_id', '==', driverId),
    where('status', 'in', LIVE_RIDE_STATUSES),
    orderBy('depart_at'),
  );

export const buildPastRidesQuery: QueryBuilder<string, Ride> = (db, driverId) =>
  query(
    getCollection(db, 'rides'),
    where('driver_id', '==', driverId),
    where('status', 'in', CLOSED_RIDE_STATUSES),
    orderBy('depart_at', 'desc'),
  );

export const buildUpcomingBookingsQuery: QueryBuilder<string, Booking> = (db, passengerId) =>
  query(
    getCollection(db, 'bookings'),
    where('passenger_id', '==', passengerId),
    where('status', 'in', LIVE_BOOKING_STATUSES),
    orderBy('board_at'),
  );

export const buildPastBookingsQuery: QueryBuilder<string, Booking> = (db, passengerId) =>
  query(
    getCollection(db, 'bookings'),
    where('passenger_id', '==', passengerId),
    where('status', 'in', CLOSED_BOOKING_STATUSES),
    orderBy('board_at', 'desc'),
  );

/** The requests that a driver has to answer, the first to expire first. */
export const buildBookingRequestsQuery: QueryBuilder<string, Booking> = (db, driverId) =>
  query(
    getCollection(db, 'bookings'),
    where('driver_id', '==', driverId),
    where('status', '==', 'requested'),
    orderBy('respond_by_at'),
  );

/** The bookings with seats on a ride: all of them for its driver, and her own for a passenger. */
export const buildRideBookingsQuery: QueryBuilder<RideBookingsArg, Booking> = (db, arg) =>
  query(
    getCollection(db, 'bookings'),
    where(`${arg.role}_id`, '==', arg.uid),
    where('ride_id', '==', arg.rideId),
    where('status', 'in', SEATED_BOOKING_STATUSES),
    orderBy('board_at'),
  );

/** The bookings that a passenger cancelled after paying. A late one still earns the driver half. */
export const buildPaidCancellationsQuery: QueryBuilder<RideBookingsArg, Booking> = (db, arg) =>
  query(
    getCollection(db, 'bookings'),
    where(`${arg.role}_id`, '==', arg.uid),
    where('ride_id', '==', arg.rideId),
    where('cancellation_reason', '==', 'passenger'),
    where('refunded_amount', '>', 0),
    orderBy('refunded_amount'),
  );

import {
  LIVE_BOOKING_STATUSES,
  LIVE_RIDE_STATUSES,
  type TripRole,
} from '@ayari/domain/rides/lifecycle';
import { getCollection } from '../core/collections';
import type { Server } from '../core/server';

export function queryLiveRides({ db }: Server, driverId: string) {
  return getCollection(db, 'rides')
    .where('driver_id', '==', driverId)
    .where('status', 'in', LIVE_RIDE_STATUSES);
}

export function queryBookings({ db }: Server, role: TripRole, uid: string) {
  return getCollection(db, 'bookings').where(`${role}_id`, '==', uid);
}

export function queryLiveBookings(server: Server, role: TripRole, uid: string) {
  return queryBookings(server, role, uid).where('status', 'in', LIVE_BOOKING_STATUSES);
}

import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import {
  countBoardingAttemptsLeft,
  getBookingActions,
  getRideActions,
  type BookingAction,
  type RideAction,
} from '@ayari/domain/rides/actions';
import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { isScheduledRide, type TripRole } from '@ayari/domain/rides/lifecycle';
import type { Transaction } from '../core/transaction';
import { loadBooking, loadRide } from './deadlines';

/** Refuses unless `uid` drives the ride and can take `action` now. */
export async function loadRideForAction(
  tx: Transaction,
  uid: string,
  rideId: string,
  action: RideAction,
): Promise<Ride> {
  const ride = await loadRide(tx, rideId);
  if (ride.driver_id !== uid) throw new Refusal('not_found');
  if (getRideActions(ride, tx.nowMs)[action]) return ride;
  const isEarly = action === 'complete' && isScheduledRide(ride);
  throw new Refusal(isEarly ? 'ride_not_departed' : 'invalid_state');
}

/** Refuses with `not_found` if `uid` is neither party. */
export function getTripRole(booking: Booking, uid: string): TripRole {
  if (uid === booking.driver_id) return 'driver';
  if (uid === booking.passenger_id) return 'passenger';
  throw new Refusal('not_found');
}

function createBookingRefusal(booking: Booking, role: TripRole, action: BookingAction): Refusal {
  if (action === 'cancel' && role === 'passenger' && booking.status === 'accepted') {
    return new Refusal('ride_departed');
  }
  if (action === 'verifyBoardingCode' && countBoardingAttemptsLeft(booking) === 0) {
    return new Refusal('boarding_code_locked', { max: LIMITS.boardingCodeAttempts });
  }
  return new Refusal('invalid_state');
}

/** Refuses unless `uid` is a party to the booking and can take `action` now. */
export async function loadBookingForAction(
  tx: Transaction,
  uid: string,
  bookingId: string,
  action: BookingAction,
): Promise<Booking> {
  const role = getTripRole(await tx.get('bookings', bookingId), uid);
  const booking = await loadBooking(tx, bookingId);
  if (getBookingActions(booking, role, tx.nowMs)[action]) return booking;
  throw createBookingRefusal(booking, role, action);
}

import type { Booking, Ride } from '@ayari/domain/rides/documents';
import {
  getAutoCompletionMs,
  getRideStatus,
  isExpiredRequest,
  RIDE_LIFECYCLE,
} from '@ayari/domain/rides/lifecycle';
import type { Sweep } from '../core/feature';
import { runTransaction, type Transaction } from '../core/transaction';
import { closeBooking } from './bookingTransitions';
import { clearEarning } from './fares';
import { notifyDriver, notifyPassenger } from './notices';
import { applyRideCompletion } from './rideTransitions';
import { setRideStatus } from './storage';

// Handlers and sweeps read through the same two loaders, so a late sweep changes no outcome.

async function expireRequest(tx: Transaction, bookingId: string): Promise<void> {
  const booking = await tx.get('bookings', bookingId);
  await closeBooking(tx, booking, { event: 'expire', reason: 'expired' });
  await notifyPassenger(tx, booking, 'booking_expired');
}

/** Reads a ride, first applying any request expiry, departure and auto-completion that is due. */
export async function loadRide(tx: Transaction, rideId: string): Promise<Ride> {
  const ride = await tx.get('rides', rideId);
  const { entries } = await tx.get('rideManifests', rideId);
  for (const entry of entries) {
    if (isExpiredRequest(entry, tx.nowMs)) await expireRequest(tx, entry.id);
  }
  const status = getRideStatus(ride, tx.nowMs);
  if (status !== ride.status) {
    if (status === RIDE_LIFECYCLE.depart.to) await setRideStatus(tx, rideId, status);
    else await applyRideCompletion(tx, ride, getAutoCompletionMs(ride));
  }
  return tx.get('rides', rideId);
}

/** Reads a booking, first applying its ride's deadlines and the end of its clearing period. */
export async function loadBooking(tx: Transaction, bookingId: string): Promise<Booking> {
  await loadRide(tx, (await tx.get('bookings', bookingId)).ride_id);
  const booking = await tx.get('bookings', bookingId);
  const isDue = booking.due_at !== null && booking.due_at <= tx.nowMs;
  if (booking.clearing_amount === 0 || !isDue) return booking;
  await notifyDriver(tx, booking, 'ride_earning_cleared');
  return clearEarning(tx, booking);
}

export const rideSweep: Sweep<'rides'> = {
  collection: 'rides',
  getLockKey: (ride) => ride.driver_id,
  process: (server, id) => runTransaction(server, (tx) => loadRide(tx, id)),
};

export const bookingSweep: Sweep<'bookings'> = {
  collection: 'bookings',
  getLockKey: (booking) => booking.driver_id,
  process: (server, id) => runTransaction(server, (tx) => loadBooking(tx, id)),
};

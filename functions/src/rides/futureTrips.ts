import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { hasOpenDispute, isLiveBooking, isScheduledRide } from '@ayari/domain/rides/lifecycle';
import { applyDelay } from '@ayari/domain/rides/schedule';
import { scanDocuments } from '../core/collections';
import type { Server } from '../core/server';
import { runTransaction, type Transaction } from '../core/transaction';
import { closeBooking } from './bookingTransitions';
import { loadBooking, loadRide } from './deadlines';
import { notifyDriverOfCancellation, notifyPassengerOfCancellation } from './notices';
import { queryLiveBookings, queryLiveRides } from './queries';
import { applyRideCancellation } from './rideTransitions';
import { listManifestBookings } from './storage';

/** Also true on a departed ride, for a passenger who is still waiting at a later stop. */
function isFutureBooking(booking: Booking, nowMs: number): boolean {
  if (!isLiveBooking(booking) || hasOpenDispute(booking)) return false;
  if (nowMs < booking.depart_at) return true;
  return booking.boarded_at === null && nowMs < applyDelay(booking.board_at, booking.delay_minutes);
}

async function cancelAsDriver(tx: Transaction, rideId: string): Promise<void> {
  if (isScheduledRide(await loadRide(tx, rideId))) return applyRideCancellation(tx, rideId);
  for (const booking of await listManifestBookings(tx, rideId)) {
    if (!isFutureBooking(booking, tx.nowMs)) continue;
    await closeBooking(tx, booking, { event: 'cancel', reason: 'ride_cancelled' });
    await notifyPassengerOfCancellation(tx, booking);
  }
}

async function cancelAsPassenger(tx: Transaction, bookingId: string): Promise<void> {
  const booking = await loadBooking(tx, bookingId);
  if (!isFutureBooking(booking, tx.nowMs)) return;
  await closeBooking(tx, booking, { event: 'cancel', reason: 'moderation' });
  await notifyDriverOfCancellation(tx, booking);
  await notifyPassengerOfCancellation(tx, booking);
}

/** Cancels the future rides and bookings of `uid` that match `predicate`, with full refunds. */
export async function cancelFutureTrips(
  server: Server,
  uid: string,
  predicate: (trip: Ride | Booking) => boolean = () => true,
): Promise<void> {
  for await (const ride of scanDocuments(queryLiveRides(server, uid))) {
    if (predicate(ride)) await runTransaction(server, (tx) => cancelAsDriver(tx, ride.id));
  }
  for await (const booking of scanDocuments(queryLiveBookings(server, 'passenger', uid))) {
    if (predicate(booking)) await runTransaction(server, (tx) => cancelAsPassenger(tx, booking.id));
  }
}

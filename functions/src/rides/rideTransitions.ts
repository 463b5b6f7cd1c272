import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { hasOpenDispute, isLiveBooking, RIDE_LIFECYCLE } from '@ayari/domain/rides/lifecycle';
import { addRoutePrice, getRoutePriceId } from '@ayari/domain/rides/pricing';
import { getStop } from '@ayari/domain/rides/route';
import { getCollection } from '../core/collections';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { closeBooking, completeBooking } from './bookingTransitions';
import { clearEarning, creditEarning, refundFare } from './fares';
import { notifyDriver, notifyPassenger, notifyPassengerOfCancellation } from './notices';
import { listManifestBookings, setRideStatus } from './storage';

/** Takes no lock, which every ride of the route would contend for. A lost price is harmless. */
async function recordRoutePrice({ db }: Server, ride: Ride): Promise<void> {
  const id = getRoutePriceId(getStop(ride.stops, 0), getStop(ride.stops, -1), ride.currency);
  const reference = getCollection(db, 'routePrices').doc(id);
  const previousPrices = (await reference.get()).data()?.recent_prices ?? [];
  await reference.set({ id, ...addRoutePrice(previousPrices, ride.price_per_seat) });
}

async function payDriver(tx: Transaction, booking: Booking, completionMs: number): Promise<void> {
  if (booking.status === 'accepted') {
    await completeBooking(tx, booking, completionMs);
    await notifyPassenger(tx, booking, 'booking_completed');
  } else {
    // The half kept from a late cancellation cannot be disputed, so it clears at once.
    await clearEarning(tx, await creditEarning(tx, booking));
    await notifyDriver(tx, booking, 'ride_earning_cleared', booking.held_amount);
  }
}

/** Credits the driver with every held fare, except those frozen by a dispute. */
export async function applyRideCompletion(
  tx: Transaction,
  ride: Ride,
  completionMs: number,
): Promise<void> {
  await setRideStatus(tx, ride.id, RIDE_LIFECYCLE.complete.to);
  for (const booking of await listManifestBookings(tx, ride.id)) {
    if (!hasOpenDispute(booking)) await payDriver(tx, booking, completionMs);
  }
  const manifest = await tx.get('rideManifests', ride.id);
  if (manifest.completed_booking_count > 0) tx.afterCommit(() => recordRoutePrice(tx.server, ride));
}

/** Refunds every held fare, including the half kept from a late cancellation. */
export async function applyRideCancellation(tx: Transaction, rideId: string): Promise<void> {
  await setRideStatus(tx, rideId, RIDE_LIFECYCLE.cancel.to);
  for (const booking of await listManifestBookings(tx, rideId)) {
    if (isLiveBooking(booking)) {
      await closeBooking(tx, booking, { event: 'cancel', reason: 'ride_cancelled' });
      await notifyPassengerOfCancellation(tx, booking);
    } else {
      await refundFare(tx, booking, booking.held_amount);
      await notifyPassenger(tx, booking, 'booking_remainder_refunded', booking.held_amount);
    }
  }
}

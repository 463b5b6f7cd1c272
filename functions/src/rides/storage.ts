import type { Booking, Ride, RideStatus } from '@ayari/domain/rides/documents';
import {
  CLOSED_RIDE_STATUSES,
  getAutoCompletionMs,
  hasOpenDispute,
  isLiveBooking,
  isScheduledRide,
} from '@ayari/domain/rides/lifecycle';
import { listSearchKeys } from '@ayari/domain/rides/search';
import { countMaxFreeSeats } from '@ayari/domain/rides/seats';
import type { Transaction } from '../core/transaction';
import { addHolding, getUsage, removeHolding } from '../core/usage';

// Every transaction writes rides and bookings through here, which keeps derived data consistent.

type RideFields = Omit<Ride, 'seats_free' | 'search_keys' | 'due_at'>;
type BookingFields = Omit<Booking, 'is_settled' | 'due_at'>;

function getRideDueMs(ride: RideFields): number | null {
  if (isScheduledRide(ride)) return ride.depart_at;
  return ride.status === 'departed' ? getAutoCompletionMs(ride) : null;
}

export function saveRide(tx: Transaction, fields: RideFields): Ride {
  const seated = { ...fields, seats_free: countMaxFreeSeats(fields) };
  if (isScheduledRide(seated)) seated.status = seated.seats_free > 0 ? 'open' : 'full';
  const ride = { ...seated, search_keys: listSearchKeys(seated), due_at: getRideDueMs(seated) };
  tx.set('rides', ride);
  return ride;
}

async function setHoldings(
  tx: Transaction,
  uid: string,
  id: string,
  isHeldByKind: { open_rides?: boolean; pending_requests?: boolean; women_only: boolean },
): Promise<void> {
  for (const kind of ['open_rides', 'pending_requests', 'women_only'] as const) {
    const updateHolding = isHeldByKind[kind] ? addHolding : removeHolding;
    await updateHolding(tx, uid, kind, id);
  }
}

/** Separate from `saveRide`, so that a change of seats does not read or lock the driver's usage. */
export function syncDriverHoldings(tx: Transaction, ride: Ride): Promise<void> {
  return setHoldings(tx, ride.driver_id, ride.id, {
    open_rides: isScheduledRide(ride),
    women_only: ride.women_only && !CLOSED_RIDE_STATUSES.includes(ride.status),
  });
}

export async function setRideStatus(
  tx: Transaction,
  rideId: string,
  status: RideStatus,
): Promise<void> {
  const ride = saveRide(tx, { ...(await tx.get('rides', rideId)), status });
  await syncDriverHoldings(tx, ride);
}

export async function markRidesUsed(tx: Transaction, uid: string): Promise<void> {
  const usage = await getUsage(tx, uid);
  if (!usage.has_used_rides) tx.set('usage', { ...usage, has_used_rides: true });
}

function getBookingDueMs(booking: BookingFields): number | null {
  if (booking.status === 'requested') return booking.respond_by_at;
  return booking.clearing_amount > 0 && !hasOpenDispute(booking) ? booking.clears_at : null;
}

async function syncManifestEntry(tx: Transaction, booking: Booking): Promise<void> {
  const { id, passenger_id, status, respond_by_at } = booking;
  const manifest = await tx.get('rideManifests', booking.ride_id);
  const entries = manifest.entries.filter((entry) => entry.id !== id);
  if (isLiveBooking(booking) || booking.held_amount > 0) {
    entries.push({ id, passenger_id, status, respond_by_at });
  }
  tx.set('rideManifests', { ...manifest, entries });
}

export async function saveBooking(tx: Transaction, fields: BookingFields): Promise<Booking> {
  const isLive = isLiveBooking(fields);
  const booking: Booking = {
    ...fields,
    awaits_funds: fields.awaits_funds && fields.status === 'requested',
    is_settled: !isLive && fields.held_amount === 0 && fields.clearing_amount === 0,
    due_at: getBookingDueMs(fields),
  };
  tx.set('bookings', booking);
  await syncManifestEntry(tx, booking);
  await setHoldings(tx, booking.passenger_id, booking.id, {
    pending_requests: booking.status === 'requested',
    women_only: booking.women_only && isLive,
  });
  return booking;
}

/** The bookings of a ride that are live or hold money. */
export async function listManifestBookings(tx: Transaction, rideId: string): Promise<Booking[]> {
  const { entries } = await tx.get('rideManifests', rideId);
  return Promise.all(entries.map(({ id }) => tx.get('bookings', id)));
}

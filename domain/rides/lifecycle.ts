import type { Transition } from '../lifecycle';
import { LIMITS } from '../limits';
import type { Booking, BookingStatus, Ride, RideStatus } from './documents';

export type TripRole = 'driver' | 'passenger';
/** `system` is a deadline or a moderator. */
type Actor = TripRole | 'system';

type RideEvent = 'depart' | 'complete' | 'cancel';
export type BookingEvent = 'accept' | 'decline' | 'expire' | 'cancel' | 'complete' | 'refund';

/** Before departure, `seats_free` alone decides between these two. */
const SCHEDULED_RIDE_STATUSES: readonly RideStatus[] = ['open', 'full'];
export const LIVE_RIDE_STATUSES: readonly RideStatus[] = [...SCHEDULED_RIDE_STATUSES, 'departed'];
export const CLOSED_RIDE_STATUSES: readonly RideStatus[] = ['completed', 'cancelled'];

export const LIVE_BOOKING_STATUSES: readonly BookingStatus[] = ['requested', 'accepted'];
export const SEATED_BOOKING_STATUSES: readonly BookingStatus[] = [
  ...LIVE_BOOKING_STATUSES,
  'completed',
];
export const CLOSED_BOOKING_STATUSES: readonly BookingStatus[] = [
  'declined',
  'cancelled',
  'completed',
];

export const RIDE_LIFECYCLE: Record<RideEvent, Transition<RideStatus, Actor>> = {
  depart: { by: ['system'], from: SCHEDULED_RIDE_STATUSES, to: 'departed' },
  complete: { by: ['driver', 'system'], from: ['departed'], to: 'completed' },
  cancel: { by: ['driver', 'system'], from: LIVE_RIDE_STATUSES, to: 'cancelled' },
};

export const BOOKING_LIFECYCLE: Record<BookingEvent, Transition<BookingStatus, Actor>> = {
  accept: { by: ['driver'], from: ['requested'], to: 'accepted' },
  decline: { by: ['driver'], from: ['requested'], to: 'declined' },
  expire: { by: ['system'], from: ['requested'], to: 'cancelled' },
  cancel: { by: ['passenger', 'driver', 'system'], from: LIVE_BOOKING_STATUSES, to: 'cancelled' },
  complete: { by: ['driver', 'system'], from: ['accepted'], to: 'completed' },
  /** A dispute ends in the passenger's favour. */
  refund: { by: ['driver', 'system'], from: ['accepted', 'completed'], to: 'cancelled' },
};

export function isScheduledRide(ride: Pick<Ride, 'status'>): boolean {
  return SCHEDULED_RIDE_STATUSES.includes(ride.status);
}

export function isLiveBooking(booking: Pick<Booking, 'status'>): boolean {
  return LIVE_BOOKING_STATUSES.includes(booking.status);
}

export function hasOpenDispute(booking: Pick<Booking, 'dispute'>): boolean {
  return booking.dispute?.status === 'open';
}

export function getRequestDeadlineMs(departureMs: number, nowMs: number): number {
  return Math.min(nowMs + LIMITS.bookingRequestLifetimeMs, departureMs);
}

export function getAutoCompletionMs(trip: Pick<Ride, 'depart_at'>): number {
  return trip.depart_at + LIMITS.autoCompleteMs;
}

export function isExpiredRequest(
  booking: Pick<Booking, 'status' | 'respond_by_at'>,
  nowMs: number,
): boolean {
  return booking.status === 'requested' && nowMs >= booking.respond_by_at;
}

/** The status at `nowMs`, even if the sweep has not stored it yet or the copy is an offline one. */
export function getRideStatus(ride: Pick<Ride, 'status' | 'depart_at'>, nowMs: number): RideStatus {
  if (CLOSED_RIDE_STATUSES.includes(ride.status) || nowMs < ride.depart_at) return ride.status;
  return nowMs < getAutoCompletionMs(ride) ? 'departed' : 'completed';
}

/** Like `getRideStatus`. An open dispute stops an accepted booking from completing. */
export function getBookingStatus(booking: Booking, nowMs: number): BookingStatus {
  if (isExpiredRequest(booking, nowMs)) return 'cancelled';
  const isCompletable = booking.status === 'accepted' && !hasOpenDispute(booking);
  return isCompletable && nowMs >= getAutoCompletionMs(booking) ? 'completed' : booking.status;
}

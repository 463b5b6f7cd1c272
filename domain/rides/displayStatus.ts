import type { Booking, BookingStatus } from './documents';
import { getBookingStatus, hasOpenDispute, isExpiredRequest } from './lifecycle';

export type DisplayStatus = BookingStatus | 'expired' | 'disputed' | 'refunded';

/** The status that users see, which tells apart cases that share a stored status. */
export function getDisplayStatus(booking: Booking, nowMs: number): DisplayStatus {
  const reason = booking.cancellation_reason;
  if (hasOpenDispute(booking)) return 'disputed';
  if (reason === 'dispute') return 'refunded';
  if (reason === 'expired' || isExpiredRequest(booking, nowMs)) return 'expired';
  return getBookingStatus(booking, nowMs);
}

/** A driver can mark the ride complete while the passenger is still in the car. */
export function mayBeTravelling(booking: Booking, nowMs: number): boolean {
  const status = getBookingStatus(booking, nowMs);
  return status === 'accepted' || (status === 'completed' && !booking.is_settled);
}

import { canTransition } from '../lifecycle';
import { LIMITS } from '../limits';
import type { Booking, CancellationReason, Ride } from './documents';
import {
  BOOKING_LIFECYCLE,
  getAutoCompletionMs,
  getBookingStatus,
  getRideStatus,
  hasOpenDispute,
  isExpiredRequest,
  isScheduledRide,
  RIDE_LIFECYCLE,
  type TripRole,
} from './lifecycle';
import { applyDelay } from './schedule';
import { countTakenSeats } from './seats';

// Screens show a button, and handlers accept a command, by the same two functions.

export type RideAction = 'edit' | 'reportDelay' | 'complete' | 'cancel';

export type BookingAction =
  | 'accept'
  | 'decline'
  | 'cancel'
  | 'verifyBoardingCode'
  | 'confirmTrip'
  | 'openDispute'
  | 'acceptDispute'
  | 'rate';

const REBOOKING_REASONS: (CancellationReason | null)[] = ['expired', 'driver', 'ride_cancelled'];

/** What the driver can do with `ride` at `nowMs`. */
export function getRideActions(ride: Ride, nowMs: number): Record<RideAction, boolean> {
  const status = getRideStatus(ride, nowMs);
  const isScheduled = isScheduledRide({ status });
  return {
    edit: isScheduled,
    reportDelay: (isScheduled || status === 'departed') && countTakenSeats(ride) > 0,
    complete: canTransition(RIDE_LIFECYCLE.complete, status, 'driver'),
    cancel: canTransition(RIDE_LIFECYCLE.cancel, status, 'driver'),
  };
}

/** The end of the passenger's time to dispute a booking that completed at `completionMs`. */
export function getClearingDeadlineMs(booking: Booking, completionMs: number): number {
  const boardingMs = applyDelay(booking.board_at, booking.delay_minutes);
  return Math.max(completionMs, boardingMs) + LIMITS.clearingMs;
}

/** From departure until the driver can spend the fare. */
function isInDisputePeriod(booking: Booking, nowMs: number): boolean {
  const isRefundable = booking.status === 'accepted' || booking.clearing_amount > 0;
  const endMs = booking.clears_at ?? getClearingDeadlineMs(booking, getAutoCompletionMs(booking));
  return isRefundable && nowMs >= booking.depart_at && nowMs < endMs;
}

/** What `role` can do with `booking` at `nowMs`. */
export function getBookingActions(
  booking: Booking,
  role: TripRole,
  nowMs: number,
): Record<BookingAction, boolean> {
  const status = getBookingStatus(booking, nowMs);
  const isDriver = role === 'driver';
  const isDisputed = hasOpenDispute(booking);
  const isDisputable = booking.dispute === null && isInDisputePeriod(booking, nowMs);
  const isBoardable = booking.boarded_at === null && status === 'accepted';
  // A driver answers a request with `decline`, and a dispute with `acceptDispute`.
  const isCancellable = isDriver ? status === 'accepted' && !isDisputed : nowMs < booking.depart_at;
  return {
    accept: canTransition(BOOKING_LIFECYCLE.accept, status, role),
    decline: canTransition(BOOKING_LIFECYCLE.decline, status, role),
    cancel: isCancellable && canTransition(BOOKING_LIFECYCLE.cancel, status, role),
    verifyBoardingCode: isDriver && isBoardable && countBoardingAttemptsLeft(booking) > 0,
    // Confirming a disputed trip withdraws the dispute.
    confirmTrip: !isDriver && (isDisputed || (isDisputable && status === 'completed')),
    openDispute: !isDriver && isDisputable,
    acceptDispute: isDisputed && canTransition(BOOKING_LIFECYCLE.refund, status, role),
    rate: booking.status === 'completed' && !booking.rated_by.includes(booking[role].id),
  };
}

export function countBoardingAttemptsLeft(booking: Pick<Booking, 'boarding_attempts'>): number {
  return LIMITS.boardingCodeAttempts - booking.boarding_attempts;
}

/** The passenger lost the seat through the driver's action or silence, so offer other rides. */
export function needsRebooking(booking: Booking, nowMs: number): boolean {
  return (
    booking.status === 'declined' ||
    isExpiredRequest(booking, nowMs) ||
    REBOOKING_REASONS.includes(booking.cancellation_reason)
  );
}

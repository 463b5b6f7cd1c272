import { Refusal } from '@ayari/domain/errors';
import type { Booking } from '@ayari/domain/rides/documents';
import { hasOpenDispute } from '@ayari/domain/rides/lifecycle';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import type { Handler } from '../core/handler';
import { openReport } from '../core/reports';
import type { Transaction } from '../core/transaction';
import { loadBookingForAction } from './access';
import {
  closeBooking,
  closeDispute,
  completeBooking,
  getDisputeReportId,
} from './bookingTransitions';
import { loadBooking } from './deadlines';
import { clearEarning } from './fares';
import { notifyDriver, notifyPassenger } from './notices';
import { saveBooking } from './storage';

async function collectEvidence(tx: Transaction, booking: Booking) {
  const ride = await tx.get('rides', booking.ride_id);
  const { plate } = await tx.get('rideManifests', booking.ride_id);
  return {
    booking_id: booking.id,
    ride_id: ride.id,
    ride_status: ride.status,
    route: formatRoute(booking.from_town_id, booking.to_town_id),
    board_at: booking.board_at,
    delay_minutes: booking.delay_minutes,
    meeting_point: booking.meeting_point,
    car: { ...booking.car, plate },
    seats: booking.seats,
    amount: booking.amount,
    currency: booking.currency,
    boarding_code_verified_at: booking.boarded_at,
    wrong_boarding_code_count: booking.boarding_attempts,
  };
}

export const openDispute: Handler<'openDispute'> = async (tx, passenger, input) => {
  const { booking_id, reason, details } = input;
  const booking = await loadBookingForAction(tx, passenger.id, booking_id, 'openDispute');
  await saveBooking(tx, { ...booking, dispute: { reason, status: 'open', opened_at: tx.nowMs } });
  await openReport(tx, {
    id: getDisputeReportId(booking.id),
    category: 'dispute',
    reporter_id: passenger.id,
    target_user: booking.driver_id,
    reason: details ? `${reason}: ${details}` : reason,
    context_path: `bookings/${booking.id}`,
    evidence: await collectEvidence(tx, booking),
  });
  await notifyDriver(tx, booking, `dispute_${reason}`);
  return {};
};

async function refundDisputedFare(tx: Transaction, booking: Booking): Promise<void> {
  await closeBooking(tx, booking, { event: 'refund', reason: 'dispute' });
  await notifyPassenger(tx, booking, 'dispute_refunded');
}

/** Makes the fare available to the driver at once, because it can no longer be disputed. */
async function releaseFare(tx: Transaction, booking: Booking): Promise<void> {
  let released = await closeDispute(tx, booking, 'released');
  if (released.status === 'accepted') released = await completeBooking(tx, released, tx.nowMs);
  await clearEarning(tx, released);
  await notifyDriver(tx, booking, 'ride_earning_cleared');
}

export const acceptDispute: Handler<'acceptDispute'> = async (tx, driver, { booking_id }) => {
  const booking = await loadBookingForAction(tx, driver.id, booking_id, 'acceptDispute');
  await refundDisputedFare(tx, booking);
  return {};
};

export const confirmTrip: Handler<'confirmTrip'> = async (tx, passenger, { booking_id }) => {
  const booking = await loadBookingForAction(tx, passenger.id, booking_id, 'confirmTrip');
  await releaseFare(tx, booking);
  return {};
};

/** A moderator's decision. Refuses with `invalid_state` unless the booking has an open dispute. */
export async function resolveDispute(
  tx: Transaction,
  bookingId: string,
  decision: 'refund' | 'release',
): Promise<void> {
  const booking = await loadBooking(tx, bookingId);
  if (!hasOpenDispute(booking)) throw new Refusal('invalid_state');
  if (decision === 'refund') {
    await refundDisputedFare(tx, booking);
    await notifyDriver(tx, booking, 'dispute_upheld');
  } else {
    await releaseFare(tx, booking);
    await notifyPassenger(tx, booking, 'dispute_rejected');
  }
}

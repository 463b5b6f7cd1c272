import type { NoticeParams } from '@ayari/domain/notices/documents';
import type { Booking } from '@ayari/domain/rides/documents';
import type { RideNoticeKind } from '@ayari/domain/rides/notices';
import { applyDelay } from '@ayari/domain/rides/schedule';
import { sendNotice } from '../core/notices';
import type { Transaction } from '../core/transaction';

function toNoticeParams(booking: Booking, name: string, amount: number): NoticeParams {
  const { from_town_id, to_town_id, seats, currency } = booking;
  const event_at = applyDelay(booking.board_at, booking.delay_minutes);
  return { name, from_town_id, to_town_id, event_at, seats, amount, currency };
}

export function notifyPassenger(
  tx: Transaction,
  booking: Booking,
  kind: RideNoticeKind,
  amount = booking.amount,
): Promise<void> {
  return sendNotice(tx, booking.passenger_id, {
    kind,
    params: toNoticeParams(booking, booking.driver.display_name, amount),
    target: { type: 'booking', id: booking.id },
  });
}

export function notifyDriver(
  tx: Transaction,
  booking: Booking,
  kind: RideNoticeKind,
  amount = booking.amount,
): Promise<void> {
  return sendNotice(tx, booking.driver_id, {
    kind,
    params: toNoticeParams(booking, booking.passenger.display_name, amount),
    target: { type: 'offer', id: booking.ride_id },
  });
}

/** `booking` is the state before the cancellation, here and in `notifyDriverOfCancellation`. */
export function notifyPassengerOfCancellation(tx: Transaction, booking: Booking): Promise<void> {
  const isPaid = booking.status === 'accepted';
  return notifyPassenger(tx, booking, isPaid ? 'booking_cancelled' : 'booking_request_cancelled');
}

export function notifyDriverOfCancellation(tx: Transaction, booking: Booking): Promise<void> {
  const isPaid = booking.status === 'accepted';
  return notifyDriver(tx, booking, isPaid ? 'booking_withdrawn' : 'booking_request_withdrawn');
}

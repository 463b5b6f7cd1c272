import type { Booking } from './documents';
import { hasOpenDispute } from './lifecycle';

export const EARNING_STAGES = ['held', 'frozen', 'clearing', 'available'] as const;

export type Earnings = Record<(typeof EARNING_STAGES)[number] | 'total', number>;

/** What the passenger paid and was not refunded. */
export function getRetainedAmount(booking: Booking): number {
  const wasPaid =
    booking.status === 'accepted' || booking.status === 'completed' || booking.refunded_amount > 0;
  return wasPaid ? booking.amount - booking.refunded_amount : 0;
}

/** The fares of one ride's `bookings`, by how far each is from being spendable. */
export function sumEarnings(bookings: readonly Booking[]): Earnings {
  const earnings = { held: 0, frozen: 0, clearing: 0, available: 0, total: 0 };
  for (const booking of bookings) {
    const amount = getRetainedAmount(booking);
    earnings.total += amount;
    if (hasOpenDispute(booking)) earnings.frozen += amount;
    else if (booking.held_amount > 0) earnings.held += amount;
    else if (booking.clearing_amount > 0) earnings.clearing += amount;
    else earnings.available += amount;
  }
  return earnings;
}

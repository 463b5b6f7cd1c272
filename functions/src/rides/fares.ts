import type { Booking } from '@ayari/domain/rides/documents';
import type { TripRole } from '@ayari/domain/rides/lifecycle';
import type { WalletTxType } from '@ayari/domain/wallet/documents';
import type { Transaction } from '../core/transaction';
import {
  creditClearing,
  creditWallet,
  debitClearing,
  debitWallet,
  releaseClearing,
  type LedgerEntry,
} from '../ledger';
import { saveBooking } from './storage';

// A fare moves from the passenger to `held_amount`, then to `clearing_amount`, then to the driver's
// available balance. Each step changes the ledger and saves the booking together.

function toLedgerEntry(
  booking: Booking,
  role: TripRole,
  type: WalletTxType,
  amount: number,
): LedgerEntry {
  const { ride_id, seats, from_town_id, to_town_id } = booking;
  return {
    user_id: booking[`${role}_id`],
    type,
    amount,
    currency: booking.currency,
    ref_id: booking.id,
    subject: { kind: 'booking', ride_id, seats, from_town_id, to_town_id },
  };
}

export async function holdFare(tx: Transaction, booking: Booking): Promise<Booking> {
  await debitWallet(tx, toLedgerEntry(booking, 'passenger', 'payment', booking.amount));
  return saveBooking(tx, { ...booking, held_amount: booking.amount });
}

/** Returns `amount` of the held fare, which may be 0, to the passenger. */
export async function refundFare(
  tx: Transaction,
  booking: Booking,
  amount: number,
): Promise<Booking> {
  if (amount > booking.held_amount) {
    throw new RangeError(`amount ${amount} exceeds held_amount ${booking.held_amount}`);
  }
  if (amount > 0) await creditWallet(tx, toLedgerEntry(booking, 'passenger', 'refund', amount));
  return saveBooking(tx, {
    ...booking,
    held_amount: booking.held_amount - amount,
    refunded_amount: booking.refunded_amount + amount,
  });
}

export async function creditEarning(tx: Transaction, booking: Booking): Promise<Booking> {
  await creditClearing(tx, toLedgerEntry(booking, 'driver', 'earning', booking.held_amount));
  return saveBooking(tx, { ...booking, held_amount: 0, clearing_amount: booking.held_amount });
}

/** Undoes `creditEarning`. */
export async function reclaimEarning(tx: Transaction, booking: Booking): Promise<Booking> {
  await debitClearing(tx, toLedgerEntry(booking, 'driver', 'refund', booking.clearing_amount));
  return saveBooking(tx, { ...booking, held_amount: booking.clearing_amount, clearing_amount: 0 });
}

export async function clearEarning(tx: Transaction, booking: Booking): Promise<Booking> {
  await releaseClearing(tx, toLedgerEntry(booking, 'driver', 'earning', booking.clearing_amount));
  return saveBooking(tx, { ...booking, clearing_amount: 0 });
}

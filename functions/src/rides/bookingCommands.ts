import { isActive } from '@ayari/domain/accounts/profiles';
import { Refusal } from '@ayari/domain/errors';
import { countBoardingAttemptsLeft } from '@ayari/domain/rides/actions';
import type { Booking } from '@ayari/domain/rides/documents';
import { getRefundAmount } from '@ayari/domain/rides/pricing';
import { meetsWomenOnlyRule } from '@ayari/domain/rides/womenOnly';
import { getAvailableAmount } from '@ayari/domain/wallet/balances';
import { requireNotBlocked } from '../core/blocks';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { incrementTripCount } from '../core/users';
import { getBalance } from '../ledger';
import { getTripRole, loadBookingForAction } from './access';
import { acceptBooking, closeBooking } from './bookingTransitions';
import {
  notifyDriverOfCancellation,
  notifyPassenger,
  notifyPassengerOfCancellation,
} from './notices';
import { saveBooking } from './storage';

/** A block, a suspension or a gender correction can follow the request. The refusal is neutral. */
async function requireEligibleParties(tx: Transaction, booking: Booking): Promise<void> {
  for (const uid of [booking.driver_id, booking.passenger_id]) {
    const user = await tx.get('users', uid);
    if (!isActive(user) || !meetsWomenOnlyRule(user, booking)) throw new Refusal('unavailable');
  }
  await requireNotBlocked(tx, booking.driver_id, booking.passenger_id);
}

async function acceptRequest(tx: Transaction, booking: Booking): Promise<object | Refusal> {
  await requireEligibleParties(tx, booking);
  const balance = await getBalance(tx, booking.passenger_id, booking.currency);
  const shortfall = booking.amount - getAvailableAmount(balance);
  if (shortfall <= 0) {
    await acceptBooking(tx, booking);
    await notifyPassenger(tx, booking, 'booking_accepted');
    return {};
  }
  if (!booking.awaits_funds) {
    await saveBooking(tx, { ...booking, awaits_funds: true });
    await notifyPassenger(tx, booking, 'booking_needs_funds', shortfall);
  }
  // Returned, so that the notice is committed. It has no amount: the balance is private.
  return new Refusal('insufficient_funds', { payer: 'passenger' });
}

export const respondBooking: Handler<'respondBooking'> = async (tx, driver, input) => {
  const booking = await loadBookingForAction(tx, driver.id, input.booking_id, input.response);
  if (input.response === 'accept') return acceptRequest(tx, booking);
  await closeBooking(tx, booking, { event: 'decline', reason: null });
  await notifyPassenger(tx, booking, 'booking_declined');
  return {};
};

export const cancelBooking: Handler<'cancelBooking'> = async (tx, actor, input) => {
  const booking = await loadBookingForAction(tx, actor.id, input.booking_id, 'cancel');
  const role = getTripRole(booking, actor.id);
  const refundAmount = getRefundAmount(booking, role, tx.nowMs);
  if (refundAmount !== input.refund_amount) {
    throw new Refusal('amount_changed', { amount: refundAmount, currency: booking.currency });
  }
  await closeBooking(tx, booking, { event: 'cancel', reason: role, refundAmount });
  if (booking.status === 'accepted') await incrementTripCount(tx, actor.id, 'trips_cancelled');
  if (role === 'passenger') await notifyDriverOfCancellation(tx, booking);
  else await notifyPassengerOfCancellation(tx, booking);
  return {};
};

export const verifyBoardingCode: Handler<'verifyBoardingCode'> = async (tx, driver, input) => {
  const booking = await loadBookingForAction(tx, driver.id, input.booking_id, 'verifyBoardingCode');
  const tripCard = await tx.get('tripCards', booking.id);
  if (input.code === tripCard.boarding_code) {
    await saveBooking(tx, { ...booking, boarded_at: tx.nowMs });
    return {};
  }
  if (input.code === tripCard.last_wrong_code) {
    throw new Refusal('boarding_code_wrong', { remaining: countBoardingAttemptsLeft(booking) });
  }
  tx.set('tripCards', { ...tripCard, last_wrong_code: input.code });
  const attempted = await saveBooking(tx, {
    ...booking,
    boarding_attempts: booking.boarding_attempts + 1,
  });
  return new Refusal('boarding_code_wrong', { remaining: countBoardingAttemptsLeft(attempted) });
};

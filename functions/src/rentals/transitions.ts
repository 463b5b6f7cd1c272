import { getCarName } from '@ayari/domain/rentals/cars';
import {
  RENTAL_ROLES,
  type ClosureReason,
  type Rental,
  type RentalRole,
} from '@ayari/domain/rentals/documents';
import { RENTAL_LIFECYCLE, type RentalEvent } from '@ayari/domain/rentals/lifecycle';
import type { WalletTxType } from '@ayari/domain/wallet/documents';
import { resolveReport } from '../core/reports';
import type { Transaction } from '../core/transaction';
import { removeHolding } from '../core/usage';
import { incrementTripCount } from '../core/users';
import { creditWallet, debitWallet, type LedgerEntry } from '../ledger';
import { notifyParty } from './notices';
import { saveRental } from './storage';

// The rent moves from the borrower to `held_amount` at the approval, and leaves it exactly once:
// back to the borrower in `abortRental`, or to the owner in `payOwner`.

const REFUND_NOTICES = { owner: 'rental_cancelled', borrower: 'rental_refunded' } as const;

export function getOverdueReportId(rentalId: string): string {
  return `overdue_${rentalId}`;
}

function toLedgerEntry(rental: Rental, role: RentalRole, type: WalletTxType): LedgerEntry {
  return {
    user_id: rental[`${role}_id`],
    type,
    amount: rental.held_amount,
    currency: rental.currency,
    ref_id: rental.id,
    subject: { kind: 'rental', car_name: getCarName(rental.car), days: rental.days },
  };
}

/** Saves `rental` in the status that `event` leads to, with `changes`. */
export async function applyEvent(
  tx: Transaction,
  rental: Rental,
  event: RentalEvent,
  changes: Partial<Rental> = {},
): Promise<void> {
  const { from, to } = RENTAL_LIFECYCLE[event];
  if (!from.includes(rental.status)) {
    throw new Error(`Event ${event} is invalid for rentals/${rental.id} in ${rental.status}`);
  }
  if (rental.status === 'requested') {
    await removeHolding(tx, rental.borrower_id, 'pending_requests', rental.id);
  }
  await saveRental(tx, { ...rental, ...changes, status: to, awaits_funds: false });
}

async function closeRental(
  tx: Transaction,
  rental: Rental,
  event: RentalEvent,
  changes: Partial<Rental>,
) {
  await applyEvent(tx, rental, event, { held_amount: 0, closed_at: tx.nowMs, ...changes });
  if (rental.status !== 'requested') tx.delete('rentalPlates', rental.id);
  if (rental.overdue_step === 'reported') await resolveReport(tx, getOverdueReportId(rental.id));
}

/** Debits the rent and gives the borrower the plate. */
export async function approveRental(tx: Transaction, request: Rental): Promise<void> {
  const rental = { ...request, held_amount: request.amount };
  await debitWallet(tx, toLedgerEntry(rental, 'borrower', 'payment'));
  await applyEvent(tx, rental, 'approve');
  const { id, owner_id, borrower_id } = rental;
  const { plate } = await tx.get('carRecords', rental.car_id);
  tx.set('rentalPlates', { id, owner_id, borrower_id, plate });
  await notifyParty(tx, rental, 'borrower', 'rental_approved');
}

export async function declineRental(
  tx: Transaction,
  rental: Rental,
  reason: 'owner' | 'dates_taken',
): Promise<void> {
  await closeRental(tx, rental, 'decline', { closure_reason: reason });
  await notifyParty(tx, rental, 'borrower', 'rental_declined');
}

export async function expireRental(tx: Transaction, rental: Rental): Promise<void> {
  await closeRental(tx, rental, 'cancel', { closure_reason: 'expired' });
  await notifyParty(tx, rental, 'borrower', 'rental_expired');
}

/** Refunds whatever is held, and notifies each party that `reason` does not name. */
export async function abortRental(
  tx: Transaction,
  rental: Rental,
  reason: ClosureReason,
  event: 'cancel' | 'refund' = 'cancel',
): Promise<void> {
  const isPaid = rental.held_amount > 0;
  if (isPaid) await creditWallet(tx, toLedgerEntry(rental, 'borrower', 'refund'));
  await closeRental(tx, rental, event, {
    closure_reason: reason,
    refunded_amount: rental.held_amount,
  });
  for (const role of RENTAL_ROLES.filter((party) => party !== reason)) {
    await notifyParty(tx, rental, role, isPaid ? REFUND_NOTICES[role] : 'rental_request_cancelled');
  }
}

async function payOwner(tx: Transaction, rental: Rental, changes: Partial<Rental>): Promise<void> {
  await creditWallet(tx, toLedgerEntry(rental, 'owner', 'earning'));
  await closeRental(tx, rental, 'return', changes);
  const record = await tx.get('carRecords', rental.car_id);
  const earnedAmount = (record.earnings[rental.currency] ?? 0) + rental.held_amount;
  tx.set('carRecords', {
    ...record,
    earnings: { ...record.earnings, [rental.currency]: earnedAmount },
    paid_rental_count: record.paid_rental_count + 1,
  });
  await notifyParty(tx, rental, 'owner', 'rental_earned');
}

export async function completeRental(
  tx: Transaction,
  rental: Rental,
  returnMs: number,
): Promise<void> {
  await payOwner(tx, rental, { closed_at: returnMs });
  for (const role of RENTAL_ROLES) {
    await incrementTripCount(tx, rental[`${role}_id`], 'trips_completed');
  }
  await notifyParty(tx, rental, 'borrower', 'rental_returned');
}

/** Pays the owner of a car that nobody has marked returned, so it counts as nobody's trip. */
export async function releaseRent(tx: Transaction, rental: Rental): Promise<void> {
  await payOwner(tx, rental, { closure_reason: 'moderation' });
  await notifyParty(tx, rental, 'borrower', 'rental_released');
}

import { hasStarted } from './actions';
import type { Rental } from './documents';
import { getAutoReturnMs, getRentalStatus, isOverdue } from './lifecycle';

/** The ways in which a rental ends without the owner being paid. */
const ABORTED_PHASES = [
  'declined',
  'dates_taken',
  'expired',
  'no_handover',
  'cancelled_by_owner',
  'cancelled_by_borrower',
  'cancelled_by_moderation',
] as const;

type AbortedPhase = (typeof ABORTED_PHASES)[number];

/** A status, refined to the detail that the two parties are shown. */
export type RentalPhase =
  | 'requested'
  | 'awaiting_funds'
  | 'approved'
  | 'handover_due'
  | 'active'
  | 'overdue'
  | 'return_claimed'
  | 'returned'
  | 'released'
  | AbortedPhase;

export function isAbortedPhase(phase: RentalPhase): phase is AbortedPhase {
  return ABORTED_PHASES.some((aborted) => aborted === phase);
}

function getCancelledPhase({ status, closure_reason: reason }: Rental): RentalPhase {
  // Without a reason, the deadline has passed and the sweep has not stored its outcome yet.
  if (reason === null) return status === 'requested' ? 'expired' : 'no_handover';
  const isDecision = reason === 'owner' || reason === 'borrower' || reason === 'moderation';
  return isDecision ? `cancelled_by_${reason}` : reason;
}

export function getRentalPhase(rental: Rental, nowMs: number): RentalPhase {
  switch (getRentalStatus(rental, nowMs)) {
    case 'requested':
      return rental.awaits_funds ? 'awaiting_funds' : 'requested';
    case 'approved':
      return hasStarted(rental, nowMs) ? 'handover_due' : 'approved';
    case 'active':
      if (getAutoReturnMs(rental) !== null) return 'return_claimed';
      return isOverdue(rental, nowMs) ? 'overdue' : 'active';
    case 'returned':
      return rental.closure_reason === 'moderation' ? 'released' : 'returned';
    case 'declined':
      return rental.closure_reason === 'dates_taken' ? 'dates_taken' : 'declined';
    case 'cancelled':
      return getCancelledPhase(rental);
  }
}

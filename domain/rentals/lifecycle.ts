import type { Transition } from '../lifecycle';
import { LIMITS } from '../limits';
import { getDayEndMs } from './dates';
import type { Rental, RentalRole, RentalStatus } from './documents';

/** `system` is a deadline or a moderator. */
type Actor = RentalRole | 'system';

export type RentalEvent = 'approve' | 'decline' | 'cancel' | 'handOver' | 'return' | 'refund';

/** These statuses take the car's days. */
const BOOKED_RENTAL_STATUSES: readonly RentalStatus[] = ['approved', 'active'];
export const LIVE_RENTAL_STATUSES: readonly RentalStatus[] = [
  'requested',
  ...BOOKED_RENTAL_STATUSES,
];
export const CLOSED_RENTAL_STATUSES: readonly RentalStatus[] = [
  'declined',
  'cancelled',
  'returned',
];

export const RENTAL_LIFECYCLE: Record<RentalEvent, Transition<RentalStatus, Actor>> = {
  approve: { by: ['owner'], from: ['requested'], to: 'approved' },
  decline: { by: ['owner', 'system'], from: ['requested'], to: 'declined' },
  cancel: { by: ['borrower', 'owner', 'system'], from: ['requested', 'approved'], to: 'cancelled' },
  handOver: { by: ['borrower'], from: ['approved'], to: 'active' },
  return: { by: ['owner', 'system'], from: ['active'], to: 'returned' },
  /** A moderator refunds an overdue rental. */
  refund: { by: ['system'], from: ['active'], to: 'cancelled' },
};

export interface RentalDeadline {
  kind: 'expiry' | 'no_handover' | 'auto_return' | 'overdue' | 'overdue_report';
  dueMs: number;
}

export function isLiveRental(rental: Pick<Rental, 'status'>): boolean {
  return LIVE_RENTAL_STATUSES.includes(rental.status);
}

export function isBookedRental(rental: Pick<Rental, 'status'>): boolean {
  return BOOKED_RENTAL_STATUSES.includes(rental.status);
}

/** `uid` must be a party to the rental. */
export function getRentalRole(rental: Rental, uid: string): RentalRole {
  return uid === rental.owner_id ? 'owner' : 'borrower';
}

export function getOtherRole(role: RentalRole): RentalRole {
  return role === 'owner' ? 'borrower' : 'owner';
}

function getRentalEndMs(rental: Rental): number {
  return getDayEndMs(rental.car, rental.end_date);
}

/** When the borrower's unanswered claim settles the rental; `null` without such a claim. */
export function getAutoReturnMs(rental: Rental): number | null {
  if (rental.return_claimed_at === null || rental.return_denied_at !== null) return null;
  return rental.return_claimed_at + LIMITS.returnConfirmationMs;
}

export function isOverdue(rental: Rental, nowMs: number): boolean {
  const isUnreturned = rental.status === 'active' && getAutoReturnMs(rental) === null;
  return isUnreturned && nowMs >= getRentalEndMs(rental);
}

export function getNextDeadline(rental: Rental): RentalDeadline | null {
  if (!isLiveRental(rental)) return null;
  if (rental.status === 'requested') return { kind: 'expiry', dueMs: rental.respond_by_at };
  const endMs = getRentalEndMs(rental);
  if (rental.status === 'approved') return { kind: 'no_handover', dueMs: endMs };
  const autoReturnMs = getAutoReturnMs(rental);
  if (autoReturnMs !== null) return { kind: 'auto_return', dueMs: autoReturnMs };
  if (rental.overdue_step === null) return { kind: 'overdue', dueMs: endMs };
  if (rental.overdue_step === 'reported') return null;
  return { kind: 'overdue_report', dueMs: endMs + LIMITS.overdueReportMs };
}

/** The status at `nowMs`, even if the sweep has not stored it yet or the copy is an offline one. */
export function getRentalStatus(rental: Rental, nowMs: number): RentalStatus {
  const deadline = getNextDeadline(rental);
  if (!deadline || nowMs < deadline.dueMs) return rental.status;
  if (deadline.kind === 'expiry' || deadline.kind === 'no_handover') return 'cancelled';
  return deadline.kind === 'auto_return' ? 'returned' : rental.status;
}

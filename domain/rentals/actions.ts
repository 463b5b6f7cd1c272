import { canTransition } from '../lifecycle';
import { LIMITS } from '../limits';
import { getDayStartMs } from './dates';
import type { ConditionStage, Rental, RentalRole } from './documents';
import { getAutoReturnMs, getRentalStatus, RENTAL_LIFECYCLE } from './lifecycle';

// Screens show a button, and handlers accept a command, by the same functions.

export type RentalAction =
  | 'respond'
  | 'cancel'
  | 'confirmHandover'
  | 'confirmReturn'
  | 'claimReturn'
  | 'denyReturn'
  | 'rate';

export function hasStarted(rental: Rental, nowMs: number): boolean {
  return nowMs >= getDayStartMs(rental.car, rental.start_date);
}

/** What `role` can do with `rental` at `nowMs`. */
export function getRentalActions(
  rental: Rental,
  role: RentalRole,
  nowMs: number,
): Record<RentalAction, boolean> {
  const status = getRentalStatus(rental, nowMs);
  const isOwner = role === 'owner';
  const canRespond = canTransition(RENTAL_LIFECYCLE.approve, status, role);
  return {
    respond: canRespond,
    // An owner answers a request with a decline.
    cancel: !canRespond && canTransition(RENTAL_LIFECYCLE.cancel, status, role),
    confirmHandover:
      canTransition(RENTAL_LIFECYCLE.handOver, status, role) && hasStarted(rental, nowMs),
    confirmReturn: canTransition(RENTAL_LIFECYCLE.return, status, role),
    claimReturn: !isOwner && status === 'active' && rental.return_claimed_at === null,
    denyReturn: isOwner && status === 'active' && getAutoReturnMs(rental) !== null,
    rate: rental.status === 'returned' && !rental.rated_by.includes(rental[role].id),
  };
}

export function hasRecorded(rental: Rental, role: RentalRole, stage: ConditionStage): boolean {
  return rental.condition_records.some(
    (record) => record.stage === stage && record.author === role,
  );
}

/** A stage stays open briefly after its confirmation, which the other party can give at any time. */
function isStageOpen(rental: Rental, stage: ConditionStage, nowMs: number): boolean {
  const status = getRentalStatus(rental, nowMs);
  const isRecent = (eventMs: number | null) =>
    eventMs !== null && nowMs < eventMs + LIMITS.conditionRecordMs;
  if (stage === 'return') {
    return status === 'active' || (status === 'returned' && isRecent(rental.closed_at));
  }
  if (status === 'approved') return hasStarted(rental, nowMs);
  return status === 'active' && isRecent(rental.handed_over_at);
}

export function canRecordCondition(
  rental: Rental,
  role: RentalRole,
  stage: ConditionStage,
  nowMs: number,
): boolean {
  return isStageOpen(rental, stage, nowMs) && !hasRecorded(rental, role, stage);
}

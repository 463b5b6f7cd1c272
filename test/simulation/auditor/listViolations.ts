import { checkDeadlines, checkTermination } from './deadlines';
import type { Evidence, Invariant } from './evidence';
import { checkHeldMoney } from './heldMoney';
import { checkRentalDates, checkSeats } from './inventory';
import {
  checkBalances,
  checkClearingAmounts,
  checkConservation,
  checkOverdrafts,
  checkSettledRows,
} from './ledger';
import { checkDeletedAccounts, checkSuspensions, checkWomenOnly } from './people';
import { checkReconciliation, checkSubmissions } from './providers';

const INVARIANTS: Invariant[] = [
  checkBalances,
  checkClearingAmounts,
  checkOverdrafts,
  checkConservation,
  checkSettledRows,
  checkHeldMoney,
  checkSubmissions,
  checkReconciliation,
  checkSeats,
  checkRentalDates,
  checkWomenOnly,
  checkSuspensions,
  checkDeletedAccounts,
  checkDeadlines,
  checkTermination,
];

/** Each violation starts with the name of the check that found it. */
export function listViolations(evidence: Evidence): string[] {
  return INVARIANTS.flatMap((invariant) =>
    [...invariant(evidence)].map((description) => `${invariant.name}: ${description}`),
  );
}

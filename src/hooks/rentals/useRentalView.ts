import { getRentalActions } from '@ayari/domain/rentals/actions';
import type { Rental } from '@ayari/domain/rentals/documents';
import { getOtherRole, getRentalRole } from '@ayari/domain/rentals/lifecycle';
import { getRentalPhase } from '@ayari/domain/rentals/phases';
import { useCurrentUser } from '../useCurrentUser';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';

/** A rental as the current user sees it now. */
export function useRentalView(rental: Rental) {
  const nowMs = useNow();
  const { formatAmount } = useFormatters();
  const role = getRentalRole(rental, useCurrentUser().id);
  const otherParty = rental[getOtherRole(role)];
  return {
    rental,
    nowMs,
    role,
    otherParty,
    phase: getRentalPhase(rental, nowMs),
    actions: getRentalActions(rental, role, nowMs),
    textParams: {
      name: otherParty.display_name,
      amount: formatAmount(rental.amount, rental.currency),
    },
  };
}

export type RentalView = ReturnType<typeof useRentalView>;

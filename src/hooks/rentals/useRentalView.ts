import { getRentalActions } from '@ayari/domain/rentals/actions';
import type { Rental } from '@ayari/domain/rentals/documents';
import { getOtherRole, getRentalRole } from '@ayari/domain/rentals/lifecycle';
import { getRentalPhase } from '@ayari/domain/rentals/phases';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../useCurrentUser';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';

/** A rental as the current user sees it now. */
export function useRentalView(rental: Rental) {
  const { t } = useTranslation('rentals');
  const nowMs = useNow();
  const { formatAmount } = useFormatters();
  const role = getRentalRole(rental, useCurrentUser().id);
  const summary = rental[getOtherRole(role)];
  const isOtherPartyDeleted = summary.display_name === '';
  const otherParty = isOtherPartyDeleted
    ? { ...summary, display_name: t('deletedAccount') }
    : summary;
  return {
    rental,
    nowMs,
    role,
    otherParty,
    isOtherPartyDeleted,
    phase: getRentalPhase(rental, nowMs),
    actions: getRentalActions(rental, role, nowMs),
    textParams: {
      name: otherParty.display_name,
      amount: formatAmount(rental.amount, rental.currency),
    },
  };
}

export type RentalView = ReturnType<typeof useRentalView>;

import type { Rental } from '@ayari/domain/rentals/documents';
import { isBookedRental } from '@ayari/domain/rentals/lifecycle';
import { liveRentalsResource, rentalPlateResource } from '../../redux/api/rentals';
import { useLatestNotice } from '../notices/useLatestNotice';
import { useCurrentUser } from '../useCurrentUser';
import { usePrefetch } from '../usePrefetch';

/** The live rentals that the user borrows. Keeps offline copies of them and of the next plate. */
export function useSavedRentals(): Rental[] {
  const uid = useCurrentUser().id;
  // Whatever the owner or a deadline does to a rental sends the borrower a notice.
  const version = useLatestNotice()?.id ?? '';
  const rentals = usePrefetch(liveRentalsResource, { uid, role: 'borrower' }, { version });
  usePrefetch(rentalPlateResource, rentals?.find(isBookedRental)?.id ?? null, { version });
  return rentals ?? [];
}

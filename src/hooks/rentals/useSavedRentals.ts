import type { Rental } from '@ayari/domain/rentals/documents';
import { isBookedRental } from '@ayari/domain/rentals/lifecycle';
import { latestNoticeResource } from '../../redux/api/notices';
import { liveRentalsResource, rentalPlateResource } from '../../redux/api/rentals';
import { useCurrentUser } from '../useCurrentUser';
import { usePrefetch } from '../usePrefetch';
import { useResource } from '../useResource';

/** The live rentals that the user borrows. Keeps offline copies of them and of the next plate. */
export function useSavedRentals(): Rental[] {
  const uid = useCurrentUser().id;
  // Whatever the owner or a deadline does to a rental sends the borrower a notice.
  const version = useResource(latestNoticeResource, uid).data?.[0]?.id ?? '';
  const rentals = usePrefetch(liveRentalsResource, { uid, role: 'borrower' }, { version });
  usePrefetch(rentalPlateResource, rentals?.find(isBookedRental)?.id ?? null, { version });
  return rentals ?? [];
}

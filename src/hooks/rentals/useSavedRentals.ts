import { isBookedRental } from '@ayari/domain/rentals/lifecycle';
import { liveRentalsResource } from '../../redux/api/rentals';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';
import { useRentalPlate } from './useRentalPlate';

/** Keeps offline copies of the user's live rentals, and of the plate of the next borrowed car. */
export function useSavedRentals(): void {
  const uid = useCurrentUser().id;
  useResource(liveRentalsResource, { uid, role: 'owner' });
  const borrowed = useResource(liveRentalsResource, { uid, role: 'borrower' });
  useRentalPlate(borrowed.data?.find(isBookedRental));
}

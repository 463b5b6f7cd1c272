import type { Rental } from '@ayari/domain/rentals/documents';
import { isBookedRental } from '@ayari/domain/rentals/lifecycle';
import { rentalPlateResource } from '../../redux/api/rentals';
import { useResource } from '../useResource';

/** The plate of an approved or active rental. The rules refuse it in every other status. */
export function useRentalPlate(rental: Rental | undefined): string | undefined {
  const rentalId = rental && isBookedRental(rental) ? rental.id : null;
  return useResource(rentalPlateResource, rentalId).data?.plate;
}

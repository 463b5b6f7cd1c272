import type { Rental } from '@ayari/domain/rentals/documents';
import { liveRentalsResource, rentalResource } from '../../redux/api/rentals';
import type { Loadable } from '../../types/loadable';
import { useListedDocument } from '../useListedDocument';

/** A missing rental fails with `not_found`. */
export function useRental(rentalId: string): Loadable<Rental> {
  const { data, ...state } = useListedDocument(rentalResource, liveRentalsResource, rentalId);
  if (data !== null) return { ...state, data };
  return { ...state, data: undefined, failure: { code: 'not_found', params: {} } };
}

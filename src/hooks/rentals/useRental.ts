import type { Rental } from '@ayari/domain/rentals/documents';
import { liveRentalsResource, rentalResource } from '../../redux/api/rentals';
import type { Loadable } from '../../types/loadable';
import { useResource } from '../useResource';
import { useStoredValue } from '../useStoredValue';

/** A rental by id. Until it loads, the offline copy of a list stands in for it. */
export function useRental(rentalId: string): Loadable<Rental> {
  const loadable = useResource(rentalResource, rentalId);
  const [savedLists] = useStoredValue(liveRentalsResource.savedCopies);
  if (loadable.data === null || loadable.failure?.code === 'not_found') {
    return { ...loadable, data: undefined, failure: { code: 'not_found', params: {} } };
  }
  for (const { data, syncedAtMs } of savedLists) {
    const rental = data.find(({ id }) => id === rentalId);
    const isNewer = loadable.isStale && syncedAtMs > (loadable.syncedAtMs ?? 0);
    if (rental && isNewer) return { ...loadable, data: rental, syncedAtMs };
  }
  return { ...loadable, data: loadable.data };
}

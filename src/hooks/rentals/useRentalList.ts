import type { Rental, RentalRole } from '@ayari/domain/rentals/documents';
import { liveRentalsResource, pastRentalsResource } from '../../redux/api/rentals';
import type { LoadableList } from '../../types/loadable';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

/** The user's live rentals in `role`, followed by the past ones once every live page has loaded. */
export function useRentalList(role: RentalRole): LoadableList<Rental> {
  const arg = { uid: useCurrentUser().id, role };
  const live = useResource(liveRentalsResource, arg);
  const past = useResource(pastRentalsResource, live.data && !live.hasMore ? arg : null);
  if (!live.data || live.hasMore) return live;
  if (live.data.length === 0) return past;
  // A rental that has just closed can reach the second listener before it leaves the first.
  const pastIds = new Set(past.data?.map(({ id }) => id));
  const liveRentals = live.data.filter(({ id }) => !pastIds.has(id));
  const data = [...liveRentals, ...(past.data ?? [])];
  return { ...(live.failure ? live : past), data, syncedAtMs: live.syncedAtMs };
}

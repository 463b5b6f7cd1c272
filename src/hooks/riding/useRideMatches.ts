import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { listRideMatches, type RideMatch } from '@ayari/domain/search/matches';
import {
  nearbyDayRidesResource,
  rideSearchResource,
  SEARCH_PAGE_SIZE,
} from '../../redux/api/rides';
import type { LoadableList } from '../../types/loadable';
import { useBlockedIds } from '../useBlockedIds';
import { useCurrentUser } from '../useCurrentUser';
import { useIsOffline } from '../useIsOffline';
import { useNow } from '../useNow';
import { useResource } from '../useResource';

export interface RideMatches extends LoadableList<RideMatch> {
  /** A page that is not on the phone may hold further matches. */
  isPartial: boolean;
}

function useRideMatches(
  resource: typeof rideSearchResource,
  criteria: SearchCriteria,
  dates: string[],
): RideMatches {
  const { fromTownId, toTownId, womenOnly } = criteria;
  const isFemale = useCurrentUser().gender === 'female';
  const blockedIds = useBlockedIds();
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const rides = useResource(
    resource,
    dates.length > 0 ? { fromTownId, toTownId, dates, isFemale, womenOnly } : null,
  );

  const matches = rides.data && listRideMatches(rides.data, criteria, blockedIds, nowMs);
  // An old copy without a match must not read as "no rides" while the server can still answer.
  const isUnconfirmedEmpty = matches?.length === 0 && rides.isStale && !isOffline;
  // An offline copy is the first page alone, and does not record `hasMore`.
  const isFullSavedPage = rides.isStale && rides.data?.length === SEARCH_PAGE_SIZE;
  return {
    ...rides,
    data: isUnconfirmedEmpty ? undefined : matches,
    isPartial: rides.hasMore || isFullSavedPage,
  };
}

/** The rides on the searched date, with an offline copy. */
export function useSearchResults(criteria: SearchCriteria): RideMatches {
  return useRideMatches(rideSearchResource, criteria, [criteria.date]);
}

/** The rides on any of `dates`. Without dates nothing is read, and `data` stays undefined. */
export function useSuggestedRides(criteria: SearchCriteria, dates: string[]): RideMatches {
  return useRideMatches(nearbyDayRidesResource, criteria, dates);
}

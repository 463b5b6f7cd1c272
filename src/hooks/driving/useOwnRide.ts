import type { Failure } from '@ayari/domain/errors';
import type { Ride } from '@ayari/domain/rides/documents';
import { rideResource, upcomingRidesResource } from '../../redux/api/rides';
import type { Loadable } from '../../types/loadable';
import { useListedDocument } from '../useListedDocument';
import { useCurrentUser } from '../useCurrentUser';

const NOT_FOUND: Failure = { code: 'not_found', params: {} };

/** A ride that the user drives. A missing ride, or another driver's, fails with `not_found`. */
export function useOwnRide(rideId: string): Loadable<Ride> {
  const uid = useCurrentUser().id;
  const { data, ...state } = useListedDocument(rideResource, upcomingRidesResource, rideId);
  if (data === undefined || data?.driver_id === uid) return { ...state, data };
  return { ...state, data: undefined, failure: NOT_FOUND };
}

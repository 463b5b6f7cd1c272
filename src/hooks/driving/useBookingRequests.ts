import type { Booking } from '@ayari/domain/rides/documents';
import { isExpiredRequest } from '@ayari/domain/rides/lifecycle';
import { bookingRequestsResource } from '../../redux/api/rides';
import type { LoadableList } from '../../types/loadable';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { useResource } from '../useResource';

/** The seat requests that the user can still answer, the first to expire first. */
export function useBookingRequests(): LoadableList<Booking> {
  const nowMs = useNow();
  const requests = useResource(bookingRequestsResource, useCurrentUser().id);
  return {
    ...requests,
    data: requests.data?.filter((booking) => !isExpiredRequest(booking, nowMs)),
  };
}

import {
  pastBookingsResource,
  pastRidesResource,
  upcomingBookingsResource,
  upcomingRidesResource,
} from '../../redux/api/rides';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

export function useMyRides({ isPast }: { isPast: boolean }) {
  return useResource(isPast ? pastRidesResource : upcomingRidesResource, useCurrentUser().id);
}

export function useMyBookings({ isPast }: { isPast: boolean }) {
  return useResource(isPast ? pastBookingsResource : upcomingBookingsResource, useCurrentUser().id);
}

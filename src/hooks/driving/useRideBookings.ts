import type { Booking } from '@ayari/domain/rides/documents';
import { getRetainedAmount } from '@ayari/domain/rides/earnings';
import { paidCancellationsResource, rideBookingsResource } from '../../redux/api/rides';
import type { Loadable } from '../../types/loadable';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

/** The bookings of the user's own ride that hold seats or earn money. `null` skips them. */
export function useRideBookings(rideId: string | null): Loadable<Booking[]> {
  const uid = useCurrentUser().id;
  const arg = rideId === null ? null : { rideId, uid, role: 'driver' as const };
  const seated = useResource(rideBookingsResource, arg);
  const cancelled = useResource(paidCancellationsResource, arg);
  const lateCancellations = (cancelled.data ?? []).filter(
    (booking) => getRetainedAmount(booking) > 0,
  );
  // The two listeners update separately, so a booking can briefly be in both.
  const isSeated = (booking: Booking) => !lateCancellations.some(({ id }) => id === booking.id);
  return {
    ...seated,
    data: seated.data && [...seated.data.filter(isSeated), ...lateCancellations],
    failure: seated.failure ?? cancelled.failure,
    retry() {
      seated.retry();
      cancelled.retry();
    },
  };
}

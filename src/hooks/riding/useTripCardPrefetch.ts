import { upcomingBookingsResource } from '../../redux/api/rides';
import { upcomingTripCardsResource } from '../../redux/api/riding';
import { useCurrentUser } from '../useCurrentUser';
import { usePrefetch } from '../usePrefetch';
import { useResource } from '../useResource';

const PREFETCHED_CARD_COUNT = 5;

/** Keeps the next trips, with their plates and boarding codes, on the phone for `useBooking`. */
export function useTripCardPrefetch(): void {
  const uid = useCurrentUser().id;
  const bookingIds = (useResource(upcomingBookingsResource, uid).data ?? [])
    .filter((booking) => booking.status === 'accepted')
    .slice(0, PREFETCHED_CARD_COUNT)
    .map((booking) => booking.id);
  // A card's plate and code never change, so only another set of bookings needs a read.
  const arg = bookingIds.length > 0 ? { uid, bookingIds } : null;
  usePrefetch(upcomingTripCardsResource, arg, { version: bookingIds.join() });
}

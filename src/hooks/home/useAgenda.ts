import { getRentalStatus } from '@ayari/domain/rentals/lifecycle';
import { findNextRental } from '@ayari/domain/rentals/nextRental';
import { findNextTrip } from '@ayari/domain/rides/nextTrip';
import { rentalRequestsResource } from '../../redux/api/rentals';
import { upcomingBookingsResource, upcomingRidesResource } from '../../redux/api/rides';
import { useBookingRequests } from '../driving/useBookingRequests';
import { useSavedRentals } from '../rentals/useSavedRentals';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { useResource } from '../useResource';

export type Agenda = ReturnType<typeof useAgenda>;

/** The user's next trip and rental, and the requests that await the user's answer. */
export function useAgenda() {
  const uid = useCurrentUser().id;
  const nowMs = useNow();
  const rides = useResource(upcomingRidesResource, uid);
  const bookings = useResource(upcomingBookingsResource, uid);
  const rentals = useSavedRentals();
  const bookingRequests = useBookingRequests();
  const rentalRequests = useResource(rentalRequestsResource, uid);
  const failedLists = [rides, bookings, bookingRequests, rentalRequests].filter(
    (list) => list.failure,
  );
  return {
    nextTrip: findNextTrip(rides.data ?? [], bookings.data ?? [], nowMs),
    nextRental: findNextRental(rentals, nowMs),
    bookingRequests: bookingRequests.data ?? [],
    rentalRequests: (rentalRequests.data ?? []).filter(
      (rental) => getRentalStatus(rental, nowMs) === 'requested',
    ),
    syncedAtMs: rides.syncedAtMs,
    hasFailed: failedLists.length > 0,
    retry: () => failedLists.forEach((list) => list.retry()),
  };
}

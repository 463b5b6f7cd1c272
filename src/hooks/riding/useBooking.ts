import type { Booking } from '@ayari/domain/rides/documents';
import { bookingResource, tripCardResource, upcomingBookingsResource } from '../../redux/api/rides';
import { upcomingTripCardsResource } from '../../redux/api/riding';
import { useListedDocument } from './useListedDocument';

export function useBooking(bookingId: string) {
  return useListedDocument(bookingResource, upcomingBookingsResource, bookingId);
}

/** The plate and the boarding code, which exist from acceptance until any cancellation. */
export function useTripCard({ id, status }: Booking) {
  const hasCard = status === 'accepted' || status === 'completed';
  return useListedDocument(tripCardResource, upcomingTripCardsResource, hasCard ? id : null);
}

import type { Booking } from '@ayari/domain/rides/documents';
import type { CountryCode } from '@ayari/domain/places/countries';
import { listRouteCountries } from '@ayari/domain/rides/route';
import {
  bookingResource,
  rideResource,
  tripCardResource,
  upcomingBookingsResource,
} from '../../redux/api/rides';
import { upcomingTripCardsResource } from '../../redux/api/riding';
import { useResource } from '../useResource';
import { useListedDocument } from '../useListedDocument';

export function useBooking(bookingId: string) {
  return useListedDocument(bookingResource, upcomingBookingsResource, bookingId);
}

/** The plate and the boarding code, which exist from acceptance until any cancellation. */
export function useTripCard({ id, status }: Booking) {
  const hasCard = status === 'accepted' || status === 'completed';
  return useListedDocument(tripCardResource, upcomingTripCardsResource, hasCard ? id : null);
}

/** The countries of the passenger's stops. Until the ride has loaded, those of her two ends. */
export function useTripCountries(booking: Booking): CountryCode[] {
  const ride = useResource(rideResource, booking.crosses_border ? booking.ride_id : null).data;
  if (ride) return listRouteCountries(ride.stops, booking);
  return listRouteCountries([booking.from_town_id, booking.to_town_id]);
}

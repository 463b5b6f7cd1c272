import { findNextTrip } from '@ayari/domain/rides/nextTrip';
import { countTakenSeats } from '@ayari/domain/rides/seats';
import { rideManifestResource, upcomingRidesResource } from '../../redux/api/rides';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { useResource } from '../useResource';
import { useRideBookings } from './useRideBookings';

/** Keeps the passenger list and the plate of the next booked ride on the phone. */
export function usePassengerListPrefetch(): void {
  const rides = useResource(upcomingRidesResource, useCurrentUser().id).data ?? [];
  const trip = findNextTrip(
    rides.filter((ride) => countTakenSeats(ride) > 0),
    [],
    useNow(),
  );
  const rideId = trip?.role === 'driver' ? trip.ride.id : null;
  useRideBookings(rideId);
  useResource(rideManifestResource, rideId);
}

import type { Booking, Ride, RideStop } from '@ayari/domain/rides/documents';
import { getStop, listRouteCountries } from '@ayari/domain/rides/route';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useRideManifest } from '../../hooks/driving/useRideManifest';
import { delayStop } from '../../hooks/riding/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { SafetyPanel } from '../safety/SafetyPanel';

interface DriverSafetyPanelProps {
  ride: Ride;
  bookings: Booking[];
  compact?: boolean;
}

/** Renders nothing unless the ride has a confirmed passenger. */
export function DriverSafetyPanel({ ride, bookings, compact }: DriverSafetyPanelProps) {
  const { t } = useTranslation('trips');
  const { formatDateTime } = useFormatters();
  const names = bookings
    .filter((booking) => booking.status === 'accepted')
    .map((booking) => booking.passenger.display_name);
  const plate = useRideManifest(names.length > 0 ? ride.id : null).data?.plate;
  if (names.length === 0) return null;

  const stops = ride.itinerary.map((stop) => delayStop(stop, ride.delay_minutes));
  const origin = getStop(stops, 0);
  const destination = getStop(stops, -1);
  const formatTime = (stop: RideStop) =>
    formatDateTime(stop.stop_at, getTown(stop.town_id).time_zone);
  const tripText = t('tripText', {
    route: formatRoute(origin.town_id, destination.town_id),
    departure: formatTime(origin),
    arrival: formatTime(destination),
    car: [ride.car.description, ride.car.colour, plate].filter(Boolean).join(', '),
    names: names.join(', '),
  });
  return (
    <SafetyPanel
      compact={compact}
      country={getTown(origin.town_id).country}
      routeCountries={listRouteCountries(ride.stops)}
      tripText={tripText}
    />
  );
}

import type { Booking } from '@ayari/domain/rides/documents';
import { getTown } from '@ayari/domain/towns/towns';
import { useTripCard, useTripCountries } from '../../hooks/riding/useBooking';
import { useTripText } from '../../hooks/riding/useTripText';
import { SafetyPanel } from '../safety/SafetyPanel';

export function TripSafetyPanel({ booking, compact }: { booking: Booking; compact?: boolean }) {
  const plate = useTripCard(booking).data?.plate;
  const routeCountries = useTripCountries(booking);
  const tripText = useTripText(booking, plate);
  const { country } = getTown(booking.from_town_id);
  return (
    <SafetyPanel
      compact={compact}
      country={country}
      routeCountries={routeCountries}
      tripText={tripText}
    />
  );
}

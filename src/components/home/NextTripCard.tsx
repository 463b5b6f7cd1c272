import type { Trip } from '@ayari/domain/rides/nextTrip';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { useTranslation } from 'react-i18next';
import { useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { HighlightCard } from './HighlightCard';

function getTripPhase(trip: Trip, nowMs: number) {
  if (trip.role === 'driver') {
    if (nowMs >= trip.endMs) return 'awaitingCompletion';
    return nowMs >= trip.startMs ? 'current' : 'driving';
  }
  if (trip.booking.status === 'requested') return 'requested';
  if (nowMs >= trip.endMs) return 'latest';
  return nowMs >= trip.startMs ? 'current' : 'riding';
}

export function NextTripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { formatStopDateTime } = useTripFormatters();

  function openTrip() {
    if (trip.role === 'driver') navigation.navigate('ManageRide', { rideId: trip.ride.id });
    else navigation.navigate('Booking', { bookingId: trip.booking.id });
  }

  return (
    <HighlightCard
      icon={trip.role === 'driver' ? 'steering' : 'seat-passenger'}
      overline={t(`trip.${getTripPhase(trip, nowMs)}`)}
      title={formatRoute(trip.fromTownId, trip.toTownId)}
      detail={formatStopDateTime({ town_id: trip.fromTownId, stop_at: trip.startMs })}
      onPress={openTrip}
    />
  );
}

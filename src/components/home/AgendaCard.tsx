import { getCarName } from '@ayari/domain/rentals/cars';
import { getDayStartMs } from '@ayari/domain/rentals/dates';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { useTranslation } from 'react-i18next';
import type { Agenda } from '../../hooks/home/useAgenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { HighlightCard } from './HighlightCard';
import { NextRentalCard } from './NextRentalCard';
import { NextTripCard } from './NextTripCard';

/** From this long before its start until it arrives, a trip takes priority over any request. */
const TRIP_PRIORITY_MS = 2 * HOUR_MS;

/** The most urgent item of `agenda`, or nothing. */
export function AgendaCard({ agenda }: { agenda: Agenda }) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { nextTrip, nextRental } = agenda;
  const [booking] = agenda.bookingRequests;
  const [rental] = agenda.rentalRequests;

  if (nextTrip && nowMs >= nextTrip.startMs - TRIP_PRIORITY_MS && nowMs < nextTrip.endMs) {
    return <NextTripCard trip={nextTrip} />;
  }
  if (booking) {
    return (
      <HighlightCard
        icon="account-clock-outline"
        overline={t('request')}
        title={formatRoute(booking.from_town_id, booking.to_town_id)}
        detail={`${t('common:seats', { count: booking.seats })} · ${booking.passenger.display_name}`}
        onPress={() => navigation.navigate('ManageRide', { rideId: booking.ride_id })}
      />
    );
  }
  if (rental) {
    return (
      <HighlightCard
        icon="car-clock"
        overline={t('request')}
        title={getCarName(rental.car)}
        detail={`${t('common:days', { count: rental.days })} · ${rental.borrower.display_name}`}
        onPress={() => navigation.navigate('Rental', { rentalId: rental.id })}
      />
    );
  }
  if (nextRental) {
    const rentalStartMs = getDayStartMs(nextRental.car, nextRental.start_date);
    if (!nextTrip || rentalStartMs < nextTrip.startMs)
      return <NextRentalCard rental={nextRental} />;
  }
  return nextTrip ? <NextTripCard trip={nextTrip} /> : null;
}

import { getBookingActions } from '@ayari/domain/rides/actions';
import type { Booking } from '@ayari/domain/rides/documents';
import { getBookingStatus } from '@ayari/domain/rides/lifecycle';
import { getRebookingSearch } from '@ayari/domain/search/rebooking';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useTripCard } from '../../hooks/riding/useBooking';
import { useTripText } from '../../hooks/riding/useTripText';
import { useNow } from '../../hooks/useNow';
import { CodeBox } from '../common/CodeBox';
import { LoadableView } from '../common/LoadableView';
import { Section } from '../common/Section';
import { SafetyPanel } from '../safety/SafetyPanel';
import { BookingStatusCard } from './BookingStatusCard';
import { BookingTripCard } from './BookingTripCard';
import { BorderNotice } from './BorderNotice';
import { CancelBookingButton } from './CancelBookingButton';
import { DriverCard } from './DriverCard';
import { PaymentCard } from './PaymentCard';
import { RebookingSection } from './RebookingSection';

export function BookingDetails({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  const nowMs = useNow();
  const tripCard = useTripCard(booking);
  const plate = tripCard.data?.plate;
  const tripText = useTripText(booking, plate);
  const status = getBookingStatus(booking, nowMs);
  const rebookingSearch = getRebookingSearch(booking, nowMs);
  const awaitsBoarding = status === 'accepted' && booking.boarded_at === null;
  // A driver can mark the ride complete while the passenger is still in the car.
  const mayBeTravelling = status === 'accepted' || (status === 'completed' && !booking.is_settled);

  return (
    <>
      <BookingStatusCard booking={booking} />
      {rebookingSearch ? (
        <>
          <RebookingSection {...rebookingSearch} excludedRideId={booking.ride_id} />
          <Section title={t('rebooking.original')}>
            <BookingTripCard booking={booking} />
          </Section>
        </>
      ) : (
        <BookingTripCard booking={booking} />
      )}
      {awaitsBoarding && (
        <LoadableView loadable={tripCard}>
          {(card) =>
            card && (
              <CodeBox
                code={card.boarding_code}
                label={t('boardingCode')}
                hint={t('boardingCodeHint', { plate: card.plate })}
              />
            )
          }
        </LoadableView>
      )}
      <DriverCard driver={booking.driver} car={booking.car} plate={plate} />
      {awaitsBoarding && booking.crosses_border && <BorderNotice />}
      {mayBeTravelling && (
        <SafetyPanel country={getTown(booking.from_town_id).country} tripText={tripText} />
      )}
      <PaymentCard booking={booking} />
      {getBookingActions(booking, 'passenger', nowMs).cancel && (
        <CancelBookingButton booking={booking} />
      )}
    </>
  );
}

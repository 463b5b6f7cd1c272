import { getBookingActions } from '@ayari/domain/rides/actions';
import { mayBeTravelling } from '@ayari/domain/rides/displayStatus';
import type { Booking } from '@ayari/domain/rides/documents';
import { getBookingStatus } from '@ayari/domain/rides/lifecycle';
import { applyDelay } from '@ayari/domain/rides/schedule';
import { getRebookingSearch } from '@ayari/domain/search/rebooking';
import { useTranslation } from 'react-i18next';
import { useTripCard } from '../../hooks/riding/useBooking';
import { useNow } from '../../hooks/useNow';
import { CodeBox } from '../common/CodeBox';
import { LoadableView } from '../common/LoadableView';
import { Section } from '../common/Section';
import { BookingStatusCard } from './BookingStatusCard';
import { BookingTripCard } from './BookingTripCard';
import { BorderNotice } from './BorderNotice';
import { CancelBookingButton } from './CancelBookingButton';
import { DriverCard } from './DriverCard';
import { PaymentCard } from './PaymentCard';
import { RebookingSection } from './RebookingSection';
import { TripSafetyPanel } from './TripSafetyPanel';

export function BookingDetails({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  const nowMs = useNow();
  const tripCard = useTripCard(booking);
  const plate = tripCard.data?.plate;
  const rebookingSearch = getRebookingSearch(booking, nowMs);
  const awaitsBoarding =
    getBookingStatus(booking, nowMs) === 'accepted' && booking.boarded_at === null;
  const hasStarted =
    !awaitsBoarding || nowMs >= applyDelay(booking.board_at, booking.delay_minutes);
  const boardingCode = awaitsBoarding && (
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
  );
  // The key keeps an open SOS sheet mounted when the panel moves to the top.
  const safetyPanel = mayBeTravelling(booking, nowMs) && (
    <TripSafetyPanel key="safety" booking={booking} />
  );

  return (
    <>
      <BookingStatusCard booking={booking} />
      {hasStarted && boardingCode}
      {hasStarted && safetyPanel}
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
      {!hasStarted && boardingCode}
      <DriverCard driver={booking.driver} car={booking.car} plate={plate} />
      {awaitsBoarding && booking.crosses_border && <BorderNotice />}
      {!hasStarted && safetyPanel}
      <PaymentCard booking={booking} />
      {getBookingActions(booking, 'passenger', nowMs).cancel && (
        <CancelBookingButton booking={booking} />
      )}
    </>
  );
}

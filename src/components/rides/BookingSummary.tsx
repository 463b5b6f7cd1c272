import type { Booking } from '@ayari/domain/rides/documents';
import { useTranslation } from 'react-i18next';
import { delayStop } from '../../hooks/riding/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { TripSummary } from './TripSummary';

interface BookingSummaryProps {
  booking: Booking;
  meetingPoint?: string;
}

/** A TripSummary of the passenger's segment, with her seats and total. */
export function BookingSummary({ booking, meetingPoint }: BookingSummaryProps) {
  const { t } = useTranslation('common');
  const { formatAmount } = useFormatters();
  const fromStop = { town_id: booking.from_town_id, stop_at: booking.board_at };
  const toStop = { town_id: booking.to_town_id, stop_at: booking.arrive_at };
  return (
    <TripSummary
      fromStop={delayStop(fromStop, booking.delay_minutes)}
      toStop={delayStop(toStop, booking.delay_minutes)}
      price={formatAmount(booking.amount, booking.currency)}
      priceNote={t('seats', { count: booking.seats })}
      meetingPoint={meetingPoint}
    />
  );
}

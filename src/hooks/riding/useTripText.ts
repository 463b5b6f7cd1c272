import type { Booking } from '@ayari/domain/rides/documents';
import { applyDelay } from '@ayari/domain/rides/schedule';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

/** The trip as plain text for another person. It has absolute dates and no boarding code. */
export function useTripText(booking: Booking, plate: string | undefined): string {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useFormatters();
  const formatTime = (scheduledMs: number, townId: string) =>
    formatDateTime(applyDelay(scheduledMs, booking.delay_minutes), getTown(townId).time_zone);
  return t('tripText', {
    route: formatRoute(booking.from_town_id, booking.to_town_id),
    departure: formatTime(booking.board_at, booking.from_town_id),
    arrival: formatTime(booking.arrive_at, booking.to_town_id),
    name: booking.driver.display_name,
    car: [booking.car.description, booking.car.colour, plate].filter(Boolean).join(', '),
  });
}

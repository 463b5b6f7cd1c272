import { getBookingActions } from '@ayari/domain/rides/actions';
import { getDisplayStatus } from '@ayari/domain/rides/displayStatus';
import type { Booking } from '@ayari/domain/rides/documents';
import { applyDelay } from '@ayari/domain/rides/schedule';
import { getTown } from '@ayari/domain/towns/towns';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatusCard } from '../../components/common/StatusCard';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';

type StatusText = ComponentProps<typeof StatusCard>;

/** What has happened to a booking and what comes next, in the passenger's words. */
export function useBookingStatusText(booking: Booking): StatusText {
  const { t } = useTranslation('booking', { keyPrefix: 'status' });
  const { formatAmount, formatDateTime, formatRelativeDateTime } = useFormatters();
  const nowMs = useNow();
  const { name: town, time_zone: timeZone } = getTown(booking.from_town_id);
  const name = booking.driver.display_name;
  const refundMessage =
    booking.refunded_amount > 0
      ? t('refundMessage', { amount: formatAmount(booking.refunded_amount, booking.currency) })
      : t('noChargeMessage');

  function describeAccepted(): StatusText {
    if (booking.boarded_at !== null) {
      const message = t('boardedMessage', { name });
      return { icon: 'car', tone: 'success', title: t('boarded'), message };
    }
    if (booking.delay_minutes > 0) {
      const boardingMs = applyDelay(booking.board_at, booking.delay_minutes);
      const time = formatRelativeDateTime(boardingMs, timeZone);
      const message = t('delayedMessage', { town, time });
      return { icon: 'clock-alert-outline', tone: 'warning', title: t('delayed'), message };
    }
    const message = booking.dispute ? t('releasedMessage') : t('acceptedMessage', { name, town });
    return { icon: 'check-circle-outline', tone: 'success', title: t('accepted'), message };
  }

  function getCompletedMessage(): string {
    if (booking.dispute) return t('releasedMessage');
    const canDispute = getBookingActions(booking, 'passenger', nowMs).openDispute;
    if (!canDispute || booking.clears_at === null) return t('completedMessage');
    return t('clearingMessage', { time: formatDateTime(booking.clears_at, timeZone) });
  }

  function describeCancelled(): StatusText {
    const text = { icon: 'close-circle-outline', message: refundMessage } as const;
    const reason = booking.cancellation_reason;
    if (reason === 'passenger') return { ...text, tone: 'neutral', title: t('cancelledByYou') };
    const title = t(reason === 'ride_cancelled' ? 'rideCancelled' : 'cancelled');
    return { ...text, tone: 'danger', title };
  }

  const status = getDisplayStatus(booking, nowMs);
  const title = t(status);
  switch (status) {
    case 'requested': {
      const time = formatDateTime(booking.respond_by_at, timeZone);
      const message = t('requestedMessage', { name, time });
      return { icon: 'timer-sand', tone: 'warning', title, message };
    }
    case 'accepted':
      return describeAccepted();
    case 'completed':
      return { icon: 'flag-checkered', tone: 'success', title, message: getCompletedMessage() };
    case 'disputed': {
      const amount = formatAmount(booking.amount, booking.currency);
      const message = t('disputedMessage', { amount });
      return { icon: 'scale-balance', tone: 'warning', title, message };
    }
    case 'refunded':
      return { icon: 'cash-refund', tone: 'info', title, message: refundMessage };
    case 'declined':
      return { icon: 'close-circle-outline', tone: 'danger', title, message: refundMessage };
    case 'expired':
      return { icon: 'timer-off-outline', tone: 'neutral', title, message: refundMessage };
    case 'cancelled':
      return describeCancelled();
  }
}

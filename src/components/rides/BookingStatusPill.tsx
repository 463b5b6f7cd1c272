import type { Booking, BookingStatus } from '@ayari/domain/rides/documents';
import { getBookingStatus, hasOpenDispute, isExpiredRequest } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { StatusPill } from '../common/StatusPill';

type DisplayStatus = BookingStatus | 'expired' | 'disputed' | 'refunded';

const TONES: Record<DisplayStatus, Tone> = {
  requested: 'warning',
  accepted: 'success',
  declined: 'danger',
  cancelled: 'danger',
  completed: 'neutral',
  expired: 'neutral',
  disputed: 'warning',
  refunded: 'info',
};

export function getDisplayStatus(booking: Booking, nowMs: number): DisplayStatus {
  const reason = booking.cancellation_reason;
  if (hasOpenDispute(booking)) return 'disputed';
  if (reason === 'dispute') return 'refunded';
  if (reason === 'expired' || isExpiredRequest(booking, nowMs)) return 'expired';
  return getBookingStatus(booking, nowMs);
}

export function BookingStatusPill({ booking }: { booking: Booking }) {
  const { t } = useTranslation('rides');
  const status = getDisplayStatus(booking, useNow());
  return <StatusPill label={t(`bookingStatus.${status}`)} tone={TONES[status]} />;
}

import { getDisplayStatus, type DisplayStatus } from '@ayari/domain/rides/displayStatus';
import type { Booking } from '@ayari/domain/rides/documents';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { StatusPill } from '../common/StatusPill';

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

export function BookingStatusPill({ booking }: { booking: Booking }) {
  const { t } = useTranslation('rides');
  const status = getDisplayStatus(booking, useNow());
  return <StatusPill label={t(`bookingStatus.${status}`)} tone={TONES[status]} />;
}

import type { Ride, RideStatus } from '@ayari/domain/rides/documents';
import { getRideStatus } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { StatusPill } from '../common/StatusPill';

const TONES: Record<RideStatus, Tone> = {
  open: 'success',
  full: 'accent',
  departed: 'info',
  completed: 'neutral',
  cancelled: 'danger',
};

export function RideStatusPill({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const status = getRideStatus(ride, useNow());
  return <StatusPill label={t(`rideStatus.${status}`)} tone={TONES[status]} />;
}

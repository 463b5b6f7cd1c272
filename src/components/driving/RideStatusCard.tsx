import type { Ride, RideStatus } from '@ayari/domain/rides/documents';
import { getRideStatus } from '@ayari/domain/rides/lifecycle';
import { getStop } from '@ayari/domain/rides/route';
import { countTakenSeats } from '@ayari/domain/rides/seats';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { delayStop, useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { useNow } from '../../hooks/useNow';
import type { IconName } from '../common/Icon';
import { StatusCard } from '../common/StatusCard';

const APPEARANCES: Record<RideStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'seat-passenger', tone: 'success' },
  full: { icon: 'account-group', tone: 'accent' },
  departed: { icon: 'steering', tone: 'info' },
  completed: { icon: 'flag-checkered', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};

export function RideStatusCard({ ride }: { ride: Ride }) {
  const { t } = useTranslation('trips');
  const { formatStopDateTime } = useTripFormatters();
  const status = getRideStatus(ride, useNow());
  const departure = formatStopDateTime(delayStop(getStop(ride.itinerary, 0), ride.delay_minutes));
  const seats = t('seatsTaken', { taken: String(countTakenSeats(ride)), count: ride.seats_total });
  return (
    <StatusCard
      {...APPEARANCES[status]}
      title={t(`status.${status}`)}
      message={status === 'cancelled' ? departure : `${departure}\n${seats}`}
    />
  );
}

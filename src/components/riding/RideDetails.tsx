import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { getRideStatus } from '@ayari/domain/rides/lifecycle';
import { crossesBorder } from '@ayari/domain/rides/route';
import { useTranslation } from 'react-i18next';
import { useOwnBooking } from '../../hooks/riding/useRideDetail';
import { useNow } from '../../hooks/useNow';
import { Callout } from '../common/Callout';
import { StatusCard } from '../common/StatusCard';
import { ItineraryCard } from '../rides/ItineraryCard';
import { RideBadges } from '../rides/RideBadges';
import { RouteView } from '../towns/RouteView';
import { BorderNotice } from './BorderNotice';
import { DriverCard } from './DriverCard';
import { SegmentPicker } from './SegmentPicker';

interface RideDetailsProps {
  ride: Ride;
  segment: Segment;
  onSegmentChange: (segment: Segment) => void;
}

const CLOSED_STATUS_STYLES = {
  full: { icon: 'seat-passenger', tone: 'warning' },
  departed: { icon: 'car', tone: 'info' },
  completed: { icon: 'flag-checkered', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
} as const;

export function RideDetails({ ride, segment, onSegmentChange }: RideDetailsProps) {
  const { t } = useTranslation('rides');
  const status = getRideStatus(ride, useNow());
  const hasBooking = useOwnBooking(ride.id) !== undefined;
  const canChangeSegment = status === 'open' && ride.stops.length > 2 && !hasBooking;
  const isCrossBorder = crossesBorder(ride.stops, segment);
  return (
    <>
      {status !== 'open' && (
        <StatusCard {...CLOSED_STATUS_STYLES[status]} title={t(`detail.closed.${status}`)} />
      )}
      <RouteView townIds={ride.stops} fromIndex={segment.from_index} toIndex={segment.to_index} />
      <RideBadges trip={ride} crossesBorder={isCrossBorder} />
      <ItineraryCard ride={ride} segment={segment}>
        {canChangeSegment && (
          <SegmentPicker ride={ride} segment={segment} onChange={onSegmentChange} />
        )}
      </ItineraryCard>
      {isCrossBorder && <BorderNotice />}
      <DriverCard driver={ride.driver} car={ride.car} notes={ride.notes} />
      {ride.women_only && (
        <Callout tone="women" icon="human-female" message={t('detail.womenOnlyNote')} />
      )}
    </>
  );
}

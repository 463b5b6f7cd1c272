import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { crossesBorder, getFullSegment } from '@ayari/domain/rides/route';
import { quoteSegment } from '@ayari/domain/rides/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { delayStop } from '../../hooks/riding/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { PersonRow } from '../common/PersonRow';
import { FreeSeatsChip } from './FreeSeatsChip';
import { RideBadges } from './RideBadges';
import { TripSummary } from './TripSummary';

interface RideCardProps {
  ride: Ride;
  /** The segment whose times, price and free seats are shown. Defaults to the whole route. */
  segment?: Segment;
  /** For the driver's own lists: replaces the driver and the free seats. */
  chips?: ReactNode;
  onPress: () => void;
}

export function RideCard({
  ride,
  segment = getFullSegment(ride.stops),
  chips,
  onPress,
}: RideCardProps) {
  const { t } = useTranslation('rides');
  const { formatAmount } = useFormatters();
  const quote = quoteSegment(ride, segment);
  return (
    <Card onPress={onPress}>
      <TripSummary
        fromStop={delayStop(quote.fromStop, ride.delay_minutes)}
        toStop={delayStop(quote.toStop, ride.delay_minutes)}
        price={formatAmount(quote.seatPrice, ride.currency)}
        priceNote={t('perSeat')}
      />
      <Divider />
      {!chips && <PersonRow compact person={ride.driver} />}
      <RideBadges trip={ride} crossesBorder={crossesBorder(ride.stops, segment)}>
        {chips ?? <FreeSeatsChip count={quote.freeSeatCount} />}
      </RideBadges>
    </Card>
  );
}

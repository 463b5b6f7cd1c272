import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { getFullSegment, getStop } from '@ayari/domain/rides/route';
import { getTown } from '@ayari/domain/towns/towns';
import type { ReactNode } from 'react';
import { delayStop, useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { Card } from '../common/Card';
import { RouteLine } from '../common/RouteLine';
import { TripHeading } from './TripHeading';

interface ItineraryCardProps {
  ride: Pick<Ride, 'stops' | 'itinerary' | 'delay_minutes'>;
  /** Stops outside it are dimmed. Defaults to the whole route. */
  segment?: Segment;
  /** Follows the stops, inside the card. */
  children?: ReactNode;
}

/** Every stop with its expected time and its meeting point. */
export function ItineraryCard({
  ride,
  segment = getFullSegment(ride.stops),
  children,
}: ItineraryCardProps) {
  const { formatStopTime } = useTripFormatters();
  const stops = ride.itinerary.map((stop) => delayStop(stop, ride.delay_minutes));
  const fromStop = getStop(stops, segment.from_index);
  return (
    <Card>
      <TripHeading fromStop={fromStop} toStop={getStop(stops, segment.to_index)} />
      <RouteLine
        stops={stops.map((stop, index) => ({
          title: getTown(stop.town_id).name,
          time: formatStopTime(stop, fromStop),
          note: stop.meeting_point,
          dimmed: index < segment.from_index || index > segment.to_index,
        }))}
      />
      {children}
    </Card>
  );
}

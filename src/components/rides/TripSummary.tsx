import { getTown } from '@ayari/domain/towns/towns';
import { useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { RouteLine } from '../common/RouteLine';
import { TripHeading, type TripHeadingProps } from './TripHeading';

interface TripSummaryProps extends TripHeadingProps {
  /** Shown under the boarding town. */
  meetingPoint?: string;
}

/** The top of a card about one segment: its heading and its two ends. */
export function TripSummary({ meetingPoint, ...headingProps }: TripSummaryProps) {
  const { fromStop, toStop } = headingProps;
  const { formatStopTime } = useTripFormatters();
  const stops = [fromStop, toStop].map((stop) => ({
    title: getTown(stop.town_id).name,
    time: formatStopTime(stop, fromStop),
    note: stop === fromStop ? meetingPoint : undefined,
  }));
  return (
    <>
      <TripHeading {...headingProps} />
      <RouteLine compact stops={stops} />
    </>
  );
}

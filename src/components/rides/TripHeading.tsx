import { MINUTE_MS } from '@ayari/domain/time/durations';
import { useTranslation } from 'react-i18next';
import { useTripFormatters, type TimedStop } from '../../hooks/riding/useTripFormatters';
import { PricedHeading } from '../common/PricedHeading';

export interface TripHeadingProps {
  /** The times already include any delay. */
  fromStop: TimedStop;
  toStop: TimedStop;
  /** A formatted amount, and what it buys. */
  price?: string;
  priceNote?: string;
}

/** The boarding time and the travel time, with the price in gold at the right. */
export function TripHeading({ fromStop, toStop, price, priceNote }: TripHeadingProps) {
  const { t } = useTranslation('rides');
  const { formatDuration, formatStopDateTime } = useTripFormatters();
  const travelMinutes = Math.round((toStop.stop_at - fromStop.stop_at) / MINUTE_MS);
  return (
    <PricedHeading
      variant="section"
      title={formatStopDateTime(fromStop)}
      subtitle={t('travelTime', { duration: formatDuration(travelMinutes) })}
      price={price}
      priceNote={priceNote}
    />
  );
}

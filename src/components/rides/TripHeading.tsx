import { MINUTE_MS } from '@ayari/domain/time/durations';
import { useTranslation } from 'react-i18next';
import { useTripFormatters, type TimedStop } from '../../hooks/riding/useTripFormatters';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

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
    <Stack gap="none">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="section">{formatStopDateTime(fromStop)}</Text>
        {price ? (
          <Text variant="section" tone="accent">
            {price}
          </Text>
        ) : null}
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" tone="secondary">
          {t('travelTime', { duration: formatDuration(travelMinutes) })}
        </Text>
        {priceNote ? (
          <Text variant="caption" tone="secondary">
            {priceNote}
          </Text>
        ) : null}
      </Row>
    </Stack>
  );
}

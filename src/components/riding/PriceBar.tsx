import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { quoteSegment } from '@ayari/domain/rides/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, type ButtonProps } from '../common/Button';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

interface PriceBarProps extends ButtonProps {
  ride: Ride;
  segment: Segment;
}

/** The seat price and free seats of `segment`, beside a button. */
export function PriceBar({ ride, segment, ...buttonProps }: PriceBarProps) {
  const { t } = useTranslation('rides');
  const { formatAmount } = useFormatters();
  const { seatPrice, freeSeatCount } = quoteSegment(ride, segment);
  return (
    <Row wrap gap="lg">
      <Stack accessible gap="none" style={styles.price}>
        <Row wrap gap="xs" align="baseline">
          <Text variant="section" tone="accent">
            {formatAmount(seatPrice, ride.currency)}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('perSeat')}
          </Text>
        </Row>
        <Text variant="caption" tone={freeSeatCount <= 1 ? 'warning' : 'secondary'}>
          {freeSeatCount === 0 ? t('noSeatsLeft') : t('seatsLeft', { count: freeSeatCount })}
        </Text>
      </Stack>
      <Button {...buttonProps} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
  button: { flexGrow: 1 },
});

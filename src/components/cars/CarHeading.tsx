import { formatAmount } from '@ayari/domain/money/formatAmount';
import { getCarName } from '@ayari/domain/rentals/cars';
import type { Car } from '@ayari/domain/rentals/documents';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

/** The name, year and town, with the daily rate at the right. */
export function CarHeading({ car, variant }: { car: Car; variant: 'subtitle' | 'heading' }) {
  const { t } = useTranslation('cars');
  const language = useLanguage();
  return (
    <Row wrap align="flex-start" gap="sm">
      <Stack gap="xxs" style={styles.name}>
        <Text variant={variant}>{getCarName(car)}</Text>
        <Text
          variant="caption"
          tone="secondary"
        >{`${car.year} · ${getTown(car.town_id).name}`}</Text>
      </Stack>
      <Stack gap="xxs" align="flex-end">
        <Text variant={variant} tone="accent">
          {formatAmount(car.daily_rate, car.currency, language)}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('perDay')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });

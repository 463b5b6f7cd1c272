import { formatAmount } from '@ayari/domain/money/formatAmount';
import { getRentalAmount } from '@ayari/domain/rentals/cars';
import { countRentalDays } from '@ayari/domain/rentals/dates';
import type { Car, DateRange } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { Stack } from '../common/Stack';
import { TotalRow } from '../common/TotalRow';
import { Photo } from '../photos/Photo';
import { CarFacts } from './CarFacts';
import { CarHeading } from './CarHeading';

export const CAR_CARD_PHOTO_HEIGHT = 168;

export function CarCard({
  car,
  range,
  onPress,
}: {
  car: Car;
  range: DateRange | null;
  onPress: () => void;
}) {
  const { t } = useTranslation('common');
  const language = useLanguage();
  return (
    <Card padding="none" gap="none" style={styles.card} onPress={onPress}>
      <Photo url={car.photo_urls[0] ?? null} placeholderIcon="car-side" style={styles.photo} />
      <Stack style={styles.body}>
        <CarHeading car={car} variant="subtitle" />
        <CarFacts car={car} />
        <PersonRow compact person={car.owner} />
        {range && (
          <TotalRow
            label={t('days', { count: countRentalDays(range) })}
            value={formatAmount(getRentalAmount(car, range), car.currency, language)}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  photo: { width: '100%', height: CAR_CARD_PHOTO_HEIGHT, borderRadius: 0 },
  body: { padding: spacing.lg },
});

import { getCarName } from '@ayari/domain/rentals/cars';
import type { Rental } from '@ayari/domain/rentals/documents';
import { getRentalPhase } from '@ayari/domain/rentals/phases';
import { useTranslation } from 'react-i18next';
import { useDateRangeText } from '../../hooks/cars/useDateRangeText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { HighlightCard } from './HighlightCard';

export function NextRentalCard({ rental }: { rental: Rental }) {
  const { t } = useTranslation(['home', 'rentals']);
  const navigation = useAppNavigation();
  const getDateRangeText = useDateRangeText();
  const phase = getRentalPhase(rental, useNow());
  return (
    <HighlightCard
      icon="car-key"
      overline={phase === 'approved' ? t('nextRental') : t(`rentals:phases.${phase}.title`)}
      title={getCarName(rental.car)}
      detail={getDateRangeText(rental)}
      onPress={() => navigation.navigate('Rental', { rentalId: rental.id })}
    />
  );
}

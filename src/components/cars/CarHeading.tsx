import { formatAmount } from '@ayari/domain/money/formatAmount';
import { getCarName } from '@ayari/domain/rentals/cars';
import type { Car } from '@ayari/domain/rentals/documents';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { PricedHeading } from '../common/PricedHeading';

/** The name, year and town, with the daily rate at the right. */
export function CarHeading({ car, variant }: { car: Car; variant: 'subtitle' | 'heading' }) {
  const { t } = useTranslation('cars');
  const language = useLanguage();
  return (
    <PricedHeading
      variant={variant}
      title={getCarName(car)}
      subtitle={`${car.year} · ${getTown(car.town_id).name}`}
      price={formatAmount(car.daily_rate, car.currency, language)}
      priceNote={t('perDay')}
    />
  );
}

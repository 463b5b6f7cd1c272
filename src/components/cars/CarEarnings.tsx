import { CURRENCIES } from '@ayari/domain/money/currencies';
import type { Car } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { useCarRecord } from '../../hooks/cars/useCarRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../common/DetailRow';
import { Skeleton } from '../common/Skeleton';

export function CarEarnings({ car }: { car: Car }) {
  const { t } = useTranslation('cars');
  const { formatAmount } = useFormatters();
  const { data: record, failure } = useCarRecord(car.id);
  if (!record) return failure ? null : <Skeleton height={20} />;

  const { earnings, paid_rental_count: count } = record;
  const amounts = CURRENCIES.filter(
    (currency) => currency === car.currency || currency in earnings,
  ).map((currency) => formatAmount(earnings[currency] ?? 0, currency));
  return (
    <DetailRow
      label={count > 0 ? t('mine.earned', { count }) : t('mine.earnedNothing')}
      value={amounts.join(' · ')}
      tone={count > 0 ? 'success' : undefined}
    />
  );
}

import type { Rental } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Text } from '../common/Text';
import { RentalPrice } from './RentalPrice';

export function RentalPayment({ rental }: { rental: Rental }) {
  const { t } = useTranslation('rentals');
  const { formatAmount } = useFormatters();
  const { currency } = rental;
  return (
    <Card>
      <RentalPrice car={rental.car} range={rental} currency={currency} />
      {rental.held_amount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('held')}
        </Text>
      )}
      {rental.refunded_amount > 0 && (
        <DetailRow
          label={t('refunded')}
          value={formatAmount(rental.refunded_amount, currency)}
          tone="success"
        />
      )}
    </Card>
  );
}

import type { Rental } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useAvailableAmount } from '../../hooks/wallet/useAvailableAmount';
import { Button } from '../common/Button';

/** Offers a top-up of what the borrower's wallet lacks for `rental`. */
export function ShortfallButton({ rental }: { rental: Rental }) {
  const { t } = useTranslation('rentals');
  const { formatAmount } = useFormatters();
  const navigation = useAppNavigation();
  const { currency } = rental;
  const availableAmount = useAvailableAmount(currency);
  if (availableAmount === undefined || availableAmount >= rental.amount) return null;
  const amount = rental.amount - availableAmount;
  return (
    <Button
      label={t('actions.topUp', { amount: formatAmount(amount, currency) })}
      onPress={() => navigation.navigate('TopUp', { amount, currency })}
    />
  );
}

import type { Booking } from '@ayari/domain/rides/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useAvailableAmount } from '../../hooks/wallet/useAvailableAmount';
import { Callout } from '../common/Callout';

/** For a request that the driver could not accept because the balance was too low. */
export function FundsNotice({ booking }: { booking: Booking }) {
  const { currency } = booking;
  const { t } = useTranslation('booking');
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const availableAmount = useAvailableAmount(currency);
  if (availableAmount === undefined) return null;

  const shortfall = booking.amount - availableAmount;
  if (shortfall <= 0) return <Callout tone="success" message={t('funds.ready')} />;
  const amount = formatAmount(shortfall, currency);
  return (
    <Callout
      tone="warning"
      message={t('funds.short', { amount })}
      action={{
        label: t('funds.topUp', { amount }),
        onPress: () => navigation.navigate('TopUp', { amount: shortfall, currency }),
      }}
    />
  );
}

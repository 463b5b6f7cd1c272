import type { Booking, Dispute } from '@ayari/domain/rides/documents';
import { getRetainedAmount } from '@ayari/domain/rides/earnings';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ConfirmedCommandButton } from '../common/ConfirmedCommandButton';

export function DisputeResponse({ booking, dispute }: { booking: Booking; dispute: Dispute }) {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const name = booking.passenger.display_name;
  const amount = formatAmount(getRetainedAmount(booking), booking.currency);
  return (
    <>
      <Callout
        tone="warning"
        title={t(`dispute.reasons.${dispute.reason}`)}
        message={t('dispute.message')}
      />
      <ConfirmedCommandButton
        compact
        variant="secondary"
        label={t('dispute.refund', { amount })}
        name="acceptDispute"
        input={{ booking_id: booking.id }}
        confirmation={{
          title: t('dispute.confirmTitle', { amount }),
          message: t('dispute.confirmMessage', { name }),
          confirmLabel: t('dispute.confirm'),
          icon: 'cash-refund',
        }}
        successMessage={t('passenger.refunded', { name, amount })}
      />
      <Button
        compact
        variant="text"
        label={t('dispute.contest')}
        onPress={() => navigation.navigate('Help')}
      />
    </>
  );
}

import type { Booking } from '@ayari/domain/rides/documents';
import { hasOpenDispute } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmedCommandButton } from '../common/ConfirmedCommandButton';

/** Releases the fare to the driver, which also withdraws an open dispute. */
export function ConfirmTripButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  const { formatAmount } = useFormatters();
  return (
    <ConfirmedCommandButton
      variant={hasOpenDispute(booking) ? 'secondary' : 'primary'}
      icon="check"
      label={t('confirmTrip.action')}
      name="confirmTrip"
      input={{ booking_id: booking.id }}
      confirmation={{
        icon: 'flag-checkered',
        title: t('confirmTrip.title'),
        message: t('confirmTrip.message', {
          name: booking.driver.display_name,
          amount: formatAmount(booking.amount, booking.currency),
        }),
        confirmLabel: t('confirmTrip.confirm'),
      }}
    />
  );
}

import type { Booking } from '@ayari/domain/rides/documents';
import { hasOpenDispute } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatters } from '../../hooks/useFormatters';
import { CommandButton } from '../common/CommandButton';

/** Releases the fare to the driver, which also withdraws an open dispute. */
export function ConfirmTripButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['booking', 'common']);
  const { formatAmount } = useFormatters();
  const confirm = useConfirm();
  const command = useCommand('confirmTrip');

  async function confirmTrip() {
    const isConfirmed = await confirm({
      icon: 'flag-checkered',
      title: t('confirmTrip.title'),
      message: t('confirmTrip.message', {
        name: booking.driver.display_name,
        amount: formatAmount(booking.amount, booking.currency),
      }),
      confirmLabel: t('confirmTrip.confirm'),
      cancelLabel: t('common:notNow'),
    });
    if (isConfirmed) await command.run({ booking_id: booking.id });
  }

  return (
    <CommandButton
      command={command}
      variant={hasOpenDispute(booking) ? 'secondary' : 'primary'}
      icon="check"
      label={t('confirmTrip.action')}
      onPress={confirmTrip}
    />
  );
}

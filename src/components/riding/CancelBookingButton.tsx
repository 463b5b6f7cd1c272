import type { Booking } from '@ayari/domain/rides/documents';
import { getRefundAmount } from '@ayari/domain/rides/pricing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Callout } from '../common/Callout';
import { DetailRow } from '../common/DetailRow';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { TotalRow } from '../common/TotalRow';
import { CancellationButton } from '../rides/CancellationButton';

export function CancelBookingButton({ booking }: { booking: Booking }) {
  const { currency, held_amount: paidAmount } = booking;
  const { t } = useTranslation('booking');
  const { formatAmount } = useFormatters();
  const command = useCommand('cancelBooking');
  const nowMs = useNow();
  // The server's clock decides the refund, and the phone's clock can be wrong.
  const [serverRefundAmount, setServerRefundAmount] = useState<number | null>(null);
  const refundAmount = serverRefundAmount ?? getRefundAmount(booking, 'passenger', nowMs);
  const isPaid = paidAmount > 0;

  async function cancelBooking() {
    const result = await command.run({ booking_id: booking.id, refund_amount: refundAmount });
    if (!result.ok && result.failure.code === 'amount_changed') {
      setServerRefundAmount(Number(result.failure.params.amount));
    }
    return result.ok;
  }

  return (
    <CancellationButton
      label={t(isPaid ? 'cancel.booking' : 'cancel.request')}
      title={t('cancel.title')}
      confirmLabel={t('cancel.confirm')}
      keepLabel={t('cancel.keep')}
      command={command}
      onConfirm={cancelBooking}
    >
      {refundAmount < paidAmount && <Callout tone="warning" message={t('cancel.lateMessage')} />}
      {isPaid ? (
        <Stack>
          <DetailRow label={t('payment.paid')} value={formatAmount(paidAmount, currency)} />
          <TotalRow label={t('cancel.refund')} value={formatAmount(refundAmount, currency)} />
        </Stack>
      ) : (
        <Text tone="secondary">{t('cancel.requestMessage')}</Text>
      )}
    </CancellationButton>
  );
}

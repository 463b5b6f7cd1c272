import type { Booking } from '@ayari/domain/rides/documents';
import { getRefundAmount } from '@ayari/domain/rides/pricing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { CommandButton } from '../common/CommandButton';
import { DetailRow } from '../common/DetailRow';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { TotalRow } from '../common/TotalRow';

/** A button and its sheet, which shows the refund before anything is cancelled. */
export function CancelBookingButton({ booking }: { booking: Booking }) {
  const { currency, held_amount: paidAmount } = booking;
  const { t } = useTranslation('booking');
  const { formatAmount } = useFormatters();
  const command = useCommand('cancelBooking');
  const nowMs = useNow();
  const [isOpen, setIsOpen] = useState(false);
  // The server's clock decides the refund, and the phone's clock can be wrong.
  const [serverRefundAmount, setServerRefundAmount] = useState<number | null>(null);
  const refundAmount = serverRefundAmount ?? getRefundAmount(booking, 'passenger', nowMs);
  const isPaid = paidAmount > 0;

  function closeSheet() {
    setIsOpen(false);
    command.clearFailure();
  }

  async function cancelBooking() {
    const result = await command.run({ booking_id: booking.id, refund_amount: refundAmount });
    if (result.ok) return closeSheet();
    const { code, params } = result.failure;
    if (code === 'amount_changed') setServerRefundAmount(Number(params.amount));
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t(isPaid ? 'cancel.booking' : 'cancel.request')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('cancel.title')}
        onClose={closeSheet}
        footer={
          <>
            <CommandButton
              command={command}
              variant="destructive"
              label={t('cancel.confirm')}
              onPress={cancelBooking}
            />
            <Button variant="secondary" label={t('cancel.keep')} onPress={closeSheet} />
          </>
        }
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
      </BottomSheet>
    </>
  );
}

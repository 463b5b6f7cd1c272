import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { crossesBorder } from '@ayari/domain/rides/route';
import { quoteSegment } from '@ayari/domain/rides/search';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingForm } from '../../hooks/riding/useBookingForm';
import { delayStop, useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { useAvailableAmount } from '../../hooks/wallet/useAvailableAmount';
import { BottomSheet } from '../common/BottomSheet';
import { CheckboxRow } from '../common/CheckboxRow';
import { DetailRow } from '../common/DetailRow';
import { Stack } from '../common/Stack';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';
import { TotalRow } from '../common/TotalRow';
import { PayButton } from '../wallet/PayButton';
import { BorderNotice } from './BorderNotice';
import { RefundTerms } from './RefundTerms';
import { TermsLine } from './TermsLine';

interface BookingSheetProps {
  ride: Ride;
  segment: Segment;
  initialSeatCount: number;
  visible: boolean;
  onClose: () => void;
  /** Called once the sheet is hidden, when it is safe to navigate. */
  onBooked: (bookingId: string) => void;
}

export function BookingSheet({ visible, onClose, onBooked, ...formOptions }: BookingSheetProps) {
  const { ride, segment } = formOptions;
  const { t } = useTranslation(['booking', 'common']);
  const { formatAmount, formatStopDateTime } = useTripFormatters();
  const availableAmount = useAvailableAmount(ride.currency);
  const [bookingId, setBookingId] = useState<string | null>(null);
  const form = useBookingForm({
    ...formOptions,
    onBooked(id) {
      setBookingId(id);
      onClose();
    },
  });
  const { fromStop, toStop, seatPrice, freeSeatCount } = quoteSegment(ride, segment);
  const total = formatAmount(form.amount, ride.currency);

  function closeSheet() {
    // Closing during the call would hide its result.
    if (!form.command.isRunning) onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('sheet.title')}
      onClose={closeSheet}
      onHidden={bookingId ? () => onBooked(bookingId) : undefined}
      footer={
        <>
          <TotalRow label={t('common:total')} value={total} />
          <PayButton
            command={form.command}
            amount={form.amount}
            currency={ride.currency}
            label={ride.instant_booking ? t('sheet.pay', { amount: total }) : t('sheet.request')}
            onPress={form.submit}
          />
        </>
      }
    >
      <Stack gap="none">
        <Text variant="bodyStrong">{formatRoute(fromStop.town_id, toStop.town_id)}</Text>
        <Text variant="caption" tone="secondary">
          {`${formatStopDateTime(delayStop(fromStop, ride.delay_minutes))} · ${ride.driver.display_name}`}
        </Text>
      </Stack>
      {crossesBorder(ride.stops, segment) && <BorderNotice />}
      <Stack gap="none">
        <Stepper
          icon="seat-passenger"
          label={t('sheet.seats')}
          description={t('sheet.seatPrice', { amount: formatAmount(seatPrice, ride.currency) })}
          value={form.seatCount}
          min={1}
          max={Math.max(1, freeSeatCount)}
          onChange={form.changeSeatCount}
        />
        {form.companionsField && (
          <CheckboxRow label={t('sheet.companions')} {...form.companionsField} />
        )}
      </Stack>
      <Stack gap="sm">
        <TermsLine
          icon="wallet-outline"
          text={t(ride.instant_booking ? 'sheet.instantTerms' : 'sheet.requestTerms')}
        />
        <RefundTerms departureMs={ride.depart_at} townId={fromStop.town_id} />
      </Stack>
      {availableAmount !== undefined && (
        <DetailRow
          label={t('sheet.balance')}
          value={formatAmount(availableAmount, ride.currency)}
        />
      )}
    </BottomSheet>
  );
}

import type { Booking } from '@ayari/domain/rides/documents';
import { getBookingStatus, SEATED_BOOKING_STATUSES } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { TotalRow } from '../common/TotalRow';
import { RefundTerms } from './RefundTerms';

/** Renders nothing for a request that ended before it was paid. */
export function PaymentCard({ booking }: { booking: Booking }) {
  const { amount, currency, seats, refunded_amount: refundedAmount } = booking;
  const { t } = useTranslation(['booking', 'common']);
  const { formatAmount, formatSignedAmount } = useFormatters();
  const nowMs = useNow();
  const status = getBookingStatus(booking, nowMs);
  const hasSeats = SEATED_BOOKING_STATUSES.includes(status);
  if (!hasSeats && refundedAmount === 0) return null;

  return (
    <Card>
      <DetailRow
        label={`${t('common:seats', { count: seats })} × ${formatAmount(amount / seats, currency)}`}
        value={formatAmount(amount, currency)}
      />
      {refundedAmount > 0 && (
        <DetailRow
          label={t('payment.refunded')}
          value={formatSignedAmount(-refundedAmount, currency)}
          tone="success"
        />
      )}
      <TotalRow
        label={t(status === 'requested' ? 'payment.due' : 'payment.paid')}
        value={formatAmount(amount - refundedAmount, currency)}
      />
      {hasSeats && nowMs < booking.depart_at && (
        <RefundTerms departureMs={booking.depart_at} townId={booking.from_town_id} />
      )}
    </Card>
  );
}

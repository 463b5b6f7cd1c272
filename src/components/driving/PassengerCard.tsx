import { getBookingActions } from '@ayari/domain/rides/actions';
import { getDisplayStatus } from '@ayari/domain/rides/displayStatus';
import type { Booking } from '@ayari/domain/rides/documents';
import { getRetainedAmount } from '@ayari/domain/rides/earnings';
import { getRefundAmount } from '@ayari/domain/rides/pricing';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmedCommandButton } from '../common/ConfirmedCommandButton';
import { FactChip } from '../common/FactChip';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { BookingStatusPill } from '../rides/BookingStatusPill';
import { BoardingCheck } from './BoardingCheck';
import { DisputeResponse } from './DisputeResponse';
import { PassengerHeading } from './PassengerHeading';

export function PassengerCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const nowMs = useNow();
  const actions = getBookingActions(booking, 'driver', nowMs);
  const isConfirmed = getDisplayStatus(booking, nowMs) === 'accepted';
  const name = booking.passenger.display_name;
  const amount = formatAmount(getRetainedAmount(booking), booking.currency);

  function openRating() {
    navigation.navigate('Rate', {
      contextType: 'booking',
      contextId: booking.id,
      userId: booking.passenger_id,
    });
  }

  return (
    <Card>
      <PassengerHeading booking={booking} />
      <Row>
        {isConfirmed && booking.boarded_at !== null ? (
          <FactChip icon="check-circle" tone="success" label={t('boarding.boarded')} />
        ) : (
          <BookingStatusPill booking={booking} />
        )}
      </Row>
      {booking.status === 'cancelled' && (
        <Text variant="caption" tone="secondary">
          {t('passenger.lateCancellation', { amount })}
        </Text>
      )}
      {isConfirmed && <BoardingCheck booking={booking} />}
      {actions.cancel && (
        <ConfirmedCommandButton
          compact
          hideOfflineReason
          variant="text"
          label={t('passenger.cancel')}
          name="cancelBooking"
          input={{
            booking_id: booking.id,
            refund_amount: getRefundAmount(booking, 'driver', nowMs),
          }}
          confirmation={{
            title: t('passenger.cancelTitle'),
            message: t('passenger.cancelMessage', { name, amount }),
            confirmLabel: t('passenger.cancelConfirm'),
            cancelLabel: t('passenger.keep'),
            tone: 'danger',
          }}
          successMessage={t('passenger.refunded', { name, amount })}
        />
      )}
      {actions.acceptDispute && booking.dispute && (
        <DisputeResponse booking={booking} dispute={booking.dispute} />
      )}
      {actions.rate && name !== '' && (
        <Button
          compact
          variant="secondary"
          icon="star-outline"
          label={t('passenger.rate')}
          onPress={openRating}
        />
      )}
    </Card>
  );
}

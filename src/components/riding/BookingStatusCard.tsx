import { getBookingActions } from '@ayari/domain/rides/actions';
import type { Booking } from '@ayari/domain/rides/documents';
import { getBookingStatus } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import { useBookingStatusText } from '../../hooks/riding/useBookingStatusText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { StatusCard } from '../common/StatusCard';
import { ConfirmTripButton } from './ConfirmTripButton';
import { DisputeButton } from './DisputeButton';
import { FundsNotice } from './FundsNotice';

/** The status in words, with the steps that it asks of the passenger. */
export function BookingStatusCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const statusText = useBookingStatusText(booking);
  const actions = getBookingActions(booking, 'passenger', nowMs);
  const awaitsFunds = booking.awaits_funds && getBookingStatus(booking, nowMs) === 'requested';
  const isDriverDeleted = booking.driver.display_name === '';

  function openRating() {
    navigation.navigate('Rate', {
      contextType: 'booking',
      contextId: booking.id,
      userId: booking.driver_id,
    });
  }

  return (
    <StatusCard {...statusText}>
      {awaitsFunds && <FundsNotice booking={booking} />}
      {actions.confirmTrip && <ConfirmTripButton booking={booking} />}
      {actions.rate && !isDriverDeleted && (
        <Button
          variant={actions.confirmTrip ? 'secondary' : 'primary'}
          icon="star-outline"
          label={t('rate')}
          onPress={openRating}
        />
      )}
      {actions.openDispute && <DisputeButton booking={booking} />}
    </StatusCard>
  );
}

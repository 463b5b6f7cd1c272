import type { Booking } from '@ayari/domain/rides/documents';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { useTranslation } from 'react-i18next';
import { useDirectChat } from '../../hooks/chat/useDirectChat';
import { delayStop, useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { PersonRow } from '../common/PersonRow';
import { PricedHeading } from '../common/PricedHeading';

/** Who travels, between which stops, and for how much. */
export function PassengerHeading({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const { formatAmount, formatStopDateTime } = useTripFormatters();
  const boardingStop = delayStop(
    { town_id: booking.from_town_id, stop_at: booking.board_at },
    booking.delay_minutes,
  );
  const hasAccount = booking.passenger.display_name !== '';
  const openProfile = () => navigation.navigate('PublicProfile', { userId: booking.passenger_id });
  const { openChat, isOpening } = useDirectChat((conversationId) =>
    navigation.navigate('ChatRoom', { conversationId }),
  );
  return (
    <>
      <PersonRow
        person={booking.passenger}
        onPress={hasAccount ? openProfile : undefined}
        right={
          hasAccount && (
            <IconButton
              icon="message-text-outline"
              label={t('passenger.message', { name: booking.passenger.display_name })}
              disabled={isOpening}
              onPress={() => openChat(booking.passenger_id)}
            />
          )
        }
      />
      <Divider />
      <PricedHeading
        variant="subtitle"
        title={formatRoute(booking.from_town_id, booking.to_town_id)}
        subtitle={formatStopDateTime(boardingStop)}
        price={formatAmount(booking.amount, booking.currency)}
        priceNote={t('common:seats', { count: booking.seats })}
      />
    </>
  );
}

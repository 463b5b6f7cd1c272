import type { ChatTrip, Message } from '@ayari/domain/chat/documents';
import { getTripTitle } from '@ayari/domain/chat/trips';
import { getTown } from '@ayari/domain/towns/towns';
import { useDateRangeText } from '../../hooks/cars/useDateRangeText';
import { useMessageText } from '../../hooks/chat/useMessageText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

/** Says what was requested, and opens it. */
export function TripEventCard({ message, trip }: { message: Message; trip: ChatTrip }) {
  const navigation = useAppNavigation();
  const isRequester = useCurrentUser().id === message.sender_id;
  const describeMessage = useMessageText();
  const getDateRangeText = useDateRangeText();
  const { formatDateTime } = useFormatters();
  const schedule =
    trip.kind === 'booking'
      ? formatDateTime(trip.board_at, getTown(trip.from_town_id).time_zone)
      : getDateRangeText(trip);

  function openTrip() {
    if (trip.kind === 'rental') navigation.navigate('Rental', { rentalId: trip.rental_id });
    else if (isRequester) navigation.navigate('Booking', { bookingId: trip.booking_id });
    else navigation.navigate('ManageRide', { rideId: trip.ride_id });
  }

  return (
    <Card variant="quiet" padding="md" onPress={openTrip}>
      <Row>
        <IconTile icon={trip.kind === 'booking' ? 'car-seat' : 'car-key'} />
        <Stack fill gap="none">
          <Text variant="caption" tone="secondary">
            {describeMessage(message)}
          </Text>
          <Text variant="bodyStrong">{getTripTitle(trip)}</Text>
          <Text variant="caption" tone="accent">
            {schedule}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}

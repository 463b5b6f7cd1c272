import type { Booking } from '@ayari/domain/rides/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { BookingSummary } from '../rides/BookingSummary';
import { RideBadges } from '../rides/RideBadges';

/** When and where the passenger travels. It opens the ride. */
export function BookingTripCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  const navigation = useAppNavigation();

  function getMeetingPointText(): string | undefined {
    if (booking.meeting_point) return t('meetingPoint', { location: booking.meeting_point });
    return booking.status === 'accepted' ? t('noMeetingPoint') : undefined;
  }

  function openRide() {
    navigation.navigate('RideDetail', {
      rideId: booking.ride_id,
      fromTownId: booking.from_town_id,
      toTownId: booking.to_town_id,
      seats: booking.seats,
    });
  }

  return (
    <Card onPress={openRide}>
      <BookingSummary booking={booking} meetingPoint={getMeetingPointText()} />
      <RideBadges trip={booking} crossesBorder={booking.crosses_border} />
      <Divider />
      <Row justify="space-between">
        <Text variant="captionStrong" tone="accent">
          {t('viewRide')}
        </Text>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}

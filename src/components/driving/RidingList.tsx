import { getBookingActions } from '@ayari/domain/rides/actions';
import type { Booking } from '@ayari/domain/rides/documents';
import { getBookingStatus } from '@ayari/domain/rides/lifecycle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyBookings } from '../../hooks/driving/useMyTrips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { FactChip } from '../common/FactChip';
import { PagedList } from '../common/PagedList';
import { PersonRow } from '../common/PersonRow';
import { BookingStatusPill } from '../rides/BookingStatusPill';
import { BookingSummary } from '../rides/BookingSummary';
import { RideBadges } from '../rides/RideBadges';

function BookingCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const canRate =
    getBookingActions(booking, 'passenger', nowMs).rate && booking.driver.display_name !== '';
  const needsFunds = booking.awaits_funds && getBookingStatus(booking, nowMs) === 'requested';
  return (
    <Card onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <BookingSummary booking={booking} />
      <Divider />
      <PersonRow compact person={booking.driver} />
      <RideBadges trip={booking} crossesBorder={booking.crosses_border}>
        <BookingStatusPill booking={booking} />
        {needsFunds && <FactChip icon="wallet-outline" tone="warning" label={t('needsFunds')} />}
        {canRate && <FactChip icon="star-outline" tone="accent" label={t('needsRating')} />}
      </RideBadges>
    </Card>
  );
}

export function RidingList({ isPast, header }: { isPast: boolean; header: ReactNode }) {
  const { t } = useTranslation(['trips', 'rides']);
  const navigation = useAppNavigation();
  const bookings = useMyBookings({ isPast });
  return (
    <PagedList
      list={bookings}
      header={header}
      getKey={(booking) => booking.id}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={
        <EmptyState
          icon="seat-passenger"
          title={t(isPast ? 'empty.pastBookings' : 'empty.upcomingBookings')}
          message={t('empty.ridingMessage')}
          action={{ label: t('rides:find.title'), onPress: () => navigation.navigate('FindRide') }}
        />
      }
    />
  );
}

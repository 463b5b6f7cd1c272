import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { getBookingStatus, getRideStatus, hasOpenDispute } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { Section } from '../common/Section';
import { PassengerCard } from './PassengerCard';
import { RequestCard } from './RequestCard';

/** The requests to answer, then the passengers in boarding order, with any dispute first. */
export function PassengerSections({ ride, bookings }: { ride: Ride; bookings: Booking[] }) {
  const { t } = useTranslation('trips');
  const nowMs = useNow();
  const requests = bookings.filter((booking) => getBookingStatus(booking, nowMs) === 'requested');
  const paidBookings = bookings.filter((booking) => booking.status !== 'requested');
  const passengerBookings = [
    ...paidBookings.filter(hasOpenDispute),
    ...paidBookings.filter((booking) => !hasOpenDispute(booking)),
  ];
  const isEmpty = requests.length + passengerBookings.length === 0;
  return (
    <>
      {requests.length > 0 && (
        <Section title={t('request.title')}>
          {requests.map((booking) => (
            <RequestCard key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
      {passengerBookings.length > 0 && (
        <Section title={t('passenger.title')}>
          {passengerBookings.map((booking) => (
            <PassengerCard key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
      {isEmpty && getRideStatus(ride, nowMs) === 'open' && (
        <MenuGroup>
          <MenuRow
            icon="account-multiple-outline"
            tone="neutral"
            label={t('passenger.emptyTitle')}
            description={t('passenger.emptyMessage')}
          />
        </MenuGroup>
      )}
    </>
  );
}

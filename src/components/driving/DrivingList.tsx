import type { Ride } from '@ayari/domain/rides/documents';
import { countTakenSeats } from '@ayari/domain/rides/seats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyRides } from '../../hooks/driving/useMyTrips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../common/EmptyState';
import { FactChip } from '../common/FactChip';
import { PagedList } from '../common/PagedList';
import { RideCard } from '../rides/RideCard';
import { RideStatusPill } from '../rides/RideStatusPill';

export function DrivingList({ isPast, header }: { isPast: boolean; header: ReactNode }) {
  const { t } = useTranslation(['trips', 'offer']);
  const navigation = useAppNavigation();
  const rides = useMyRides({ isPast });

  function renderChips(ride: Ride) {
    return (
      <>
        <RideStatusPill ride={ride} />
        {ride.status !== 'cancelled' && (
          <FactChip
            icon="seat-passenger"
            label={t('seatsTakenShort', {
              taken: String(countTakenSeats(ride)),
              total: String(ride.seats_total),
            })}
          />
        )}
        {ride.series_id !== null && <FactChip icon="repeat" label={t('repeats')} />}
      </>
    );
  }

  return (
    <PagedList
      list={rides}
      header={header}
      getKey={(ride) => ride.id}
      renderItem={(ride) => (
        <RideCard
          ride={ride}
          chips={renderChips(ride)}
          onPress={() => navigation.navigate('ManageRide', { rideId: ride.id })}
        />
      )}
      empty={
        <EmptyState
          icon="steering"
          title={t(isPast ? 'empty.pastRides' : 'empty.upcomingRides')}
          message={t('empty.drivingMessage')}
          action={{ label: t('offer:titles.new'), onPress: () => navigation.navigate('OfferRide') }}
        />
      }
    />
  );
}

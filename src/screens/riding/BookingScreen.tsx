import { mayBeTravelling } from '@ayari/domain/rides/displayStatus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { LoadableView } from '../../components/common/LoadableView';
import { Screen } from '../../components/common/Screen';
import { BookingDetails } from '../../components/riding/BookingDetails';
import { BrokenLinkScreen } from '../../components/riding/BrokenLinkScreen';
import { TripSafetyPanel } from '../../components/riding/TripSafetyPanel';
import { useBooking } from '../../hooks/riding/useBooking';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/navigation';

export function BookingScreen({ route, navigation }: ScreenProps<'Booking'>) {
  const { t } = useTranslation('booking');
  const uid = useCurrentUser().id;
  const nowMs = useNow();
  const scrollRef = useRef<ScrollView>(null);
  const loadable = useBooking(route.params.bookingId);

  // This is the passenger's view. Its driver, who can follow the same link, has another screen.
  const drivenRideId = loadable.data?.driver_id === uid ? loadable.data.ride_id : null;
  useEffect(() => {
    if (drivenRideId) navigation.replace('ManageRide', { rideId: drivenRideId });
  }, [drivenRideId, navigation]);

  // The status card is at the top, and Cancel is at the bottom.
  const status = loadable.data?.status;
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [status]);

  if (loadable.data === null || loadable.failure?.code === 'not_found') {
    return <BrokenLinkScreen title={t('title')} heading={t('missingTitle')} />;
  }
  const booking = loadable.data?.passenger_id === uid ? loadable.data : null;
  return (
    <Screen
      title={t('title')}
      headerRight={
        booking && mayBeTravelling(booking, nowMs) && <TripSafetyPanel compact booking={booking} />
      }
      syncedAtMs={loadable.syncedAtMs}
      scrollRef={scrollRef}
    >
      <LoadableView loadable={loadable}>
        {() => booking && <BookingDetails key={booking.id} booking={booking} />}
      </LoadableView>
    </Screen>
  );
}

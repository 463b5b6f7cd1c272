import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { getRideStatus } from '@ayari/domain/rides/lifecycle';
import { countFreeSeats } from '@ayari/domain/rides/seats';
import { useTranslation } from 'react-i18next';
import { useOwnBooking } from '../../hooks/riding/useRideDetail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBlockedIds } from '../../hooks/useBlockedIds';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { PriceBar } from './PriceBar';

interface RideFooterProps {
  ride: Ride;
  segment: Segment;
  onBook: () => void;
}

/** The one thing that the current user can do with a ride. */
export function RideFooter({ ride, segment, onBook }: RideFooterProps) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const isDriver = useCurrentUser().id === ride.driver_id;
  const isDriverBlocked = useBlockedIds().includes(ride.driver_id);
  const isOffline = useIsOffline();
  const ownBooking = useOwnBooking(ride.id);
  const status = getRideStatus(ride, useNow());

  function getDisabledReason(): string | null {
    if (isDriverBlocked) return t('detail.blocked');
    if (countFreeSeats(ride, segment) === 0) return t('detail.segmentFull');
    return isOffline ? t('common:offline.actionDisabled') : null;
  }

  if (isDriver) {
    const openRide = () => navigation.navigate('ManageRide', { rideId: ride.id });
    return <Button label={t('detail.manage')} onPress={openRide} />;
  }
  if (ownBooking) {
    const openBooking = () =>
      navigation.navigate('Booking', { bookingId: ownBooking.id }, { pop: true });
    return (
      <PriceBar
        ride={ride}
        segment={segment}
        label={t('detail.viewBooking')}
        onPress={openBooking}
      />
    );
  }
  if (status !== 'open') {
    return <Button label={t('detail.findAnother')} onPress={() => navigation.popTo('FindRide')} />;
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      <PriceBar
        ride={ride}
        segment={segment}
        label={t('detail.book')}
        disabled={disabledReason !== null}
        onPress={onBook}
      />
      {disabledReason ? (
        <Text variant="caption" tone="secondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </>
  );
}

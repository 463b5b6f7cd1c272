import { getRideActions } from '@ayari/domain/rides/actions';
import { LIVE_RIDE_STATUSES } from '@ayari/domain/rides/lifecycle';
import { crossesBorder, getStop } from '@ayari/domain/rides/route';
import { DAY_MS } from '@ayari/domain/time/durations';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { useTranslation } from 'react-i18next';
import { ConfirmedCommandButton } from '../../components/common/ConfirmedCommandButton';
import { DetailRow } from '../../components/common/DetailRow';
import { Divider } from '../../components/common/Divider';
import { LoadableView } from '../../components/common/LoadableView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { CancelRideButton } from '../../components/driving/CancelRideButton';
import { DelayPills } from '../../components/driving/DelayPills';
import { DriverSafetyPanel } from '../../components/driving/DriverSafetyPanel';
import { EarningsCard } from '../../components/driving/EarningsCard';
import { PassengerSections } from '../../components/driving/PassengerSections';
import { RideFallback } from '../../components/driving/RideFallback';
import { RideMenu } from '../../components/driving/RideMenu';
import { RideStatusCard } from '../../components/driving/RideStatusCard';
import { ItineraryCard } from '../../components/rides/ItineraryCard';
import { RideBadges } from '../../components/rides/RideBadges';
import { useOwnRide } from '../../hooks/driving/useOwnRide';
import { useRideBookings } from '../../hooks/driving/useRideBookings';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/navigation';

/** One tap notifies every passenger, so the delay options appear only this close to departure. */
const DELAY_WINDOW_MS = DAY_MS;

export function ManageRideScreen({ route }: ScreenProps<'ManageRide'>) {
  const { rideId } = route.params;
  const { t } = useTranslation(['trips', 'offer', 'rides']);
  const { formatAmount } = useFormatters();
  const nowMs = useNow();
  const ownRide = useOwnRide(rideId);
  const bookings = useRideBookings(rideId);
  const ride = ownRide.data;

  if (!ride) {
    return (
      <Screen title={t('rides:detail.title')}>
        <RideFallback loadable={ownRide} />
      </Screen>
    );
  }

  const actions = getRideActions(ride, nowMs);
  const isLive = LIVE_RIDE_STATUSES.includes(ride.status);
  const loadedBookings = bookings.data ?? [];
  return (
    <Screen
      title={formatRoute(getStop(ride.stops, 0), getStop(ride.stops, -1))}
      syncedAtMs={bookings.syncedAtMs ?? ownRide.syncedAtMs}
      headerRight={isLive && <DriverSafetyPanel compact ride={ride} bookings={loadedBookings} />}
      footer={
        actions.complete && (
          <ConfirmedCommandButton
            icon="flag-checkered"
            label={t('complete.open')}
            name="completeRide"
            input={{ ride_id: rideId }}
            confirmation={{
              title: t('complete.title'),
              message: t('complete.message'),
              confirmLabel: t('complete.confirm'),
            }}
            successMessage={t('complete.done')}
          />
        )
      }
    >
      <RideStatusCard ride={ride} />
      <LoadableView loadable={bookings}>
        {(data) => <PassengerSections ride={ride} bookings={data} />}
      </LoadableView>
      {isLive && <DriverSafetyPanel ride={ride} bookings={loadedBookings} />}
      {actions.reportDelay && nowMs >= ride.depart_at - DELAY_WINDOW_MS && (
        <DelayPills ride={ride} />
      )}
      <EarningsCard ride={ride} bookings={loadedBookings} />
      <Section title={t('itinerary')}>
        <ItineraryCard ride={ride}>
          <RideBadges trip={ride} crossesBorder={crossesBorder(ride.stops)} />
          <Divider />
          <DetailRow
            label={t('offer:price.label')}
            value={formatAmount(ride.price_per_seat, ride.currency)}
          />
          <DetailRow
            label={t('rides:detail.car')}
            value={[ride.car.description, ride.car.colour].filter(Boolean).join(', ')}
          />
          {ride.notes !== '' && (
            <Text variant="caption" tone="secondary">
              {ride.notes}
            </Text>
          )}
        </ItineraryCard>
      </Section>
      <RideMenu rideId={rideId} canEdit={actions.edit} />
      {actions.cancel && <CancelRideButton ride={ride} />}
    </Screen>
  );
}

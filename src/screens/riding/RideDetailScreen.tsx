import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { getStop } from '@ayari/domain/rides/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadableFallback } from '../../components/common/LoadableFallback';
import { RefreshFailure } from '../../components/common/RefreshFailure';
import { Screen } from '../../components/common/Screen';
import { BookingSheet } from '../../components/riding/BookingSheet';
import { BrokenLinkScreen } from '../../components/riding/BrokenLinkScreen';
import { RideDetails } from '../../components/riding/RideDetails';
import { RideFooter } from '../../components/riding/RideFooter';
import { parseSeatCount, parseSegment, useRide } from '../../hooks/riding/useRideDetail';
import type { ScreenProps } from '../../types/navigation';

function toTownParams({ stops }: Ride, segment: Segment) {
  return {
    fromTownId: getStop(stops, segment.from_index),
    toTownId: getStop(stops, segment.to_index),
  };
}

export function RideDetailScreen({ route: { params }, navigation }: ScreenProps<'RideDetail'>) {
  const { t } = useTranslation('rides');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const loadable = useRide(params.rideId);
  const ride = loadable.data;
  const title = t('detail.title');

  if (ride === null || loadable.failure?.code === 'not_found') {
    return <BrokenLinkScreen title={title} heading={t('detail.missingTitle')} />;
  }
  if (ride === undefined) {
    return (
      <Screen title={title}>
        <LoadableFallback loadable={loadable} />
      </Screen>
    );
  }

  const segment = parseSegment(ride, params);
  return (
    <Screen
      title={title}
      syncedAtMs={loadable.syncedAtMs}
      footer={<RideFooter ride={ride} segment={segment} onBook={() => setIsSheetOpen(true)} />}
    >
      <RefreshFailure loadable={loadable} />
      <RideDetails
        ride={ride}
        segment={segment}
        onSegmentChange={(nextSegment) => navigation.setParams(toTownParams(ride, nextSegment))}
      />
      <BookingSheet
        key={ride.id}
        ride={ride}
        segment={segment}
        initialSeatCount={parseSeatCount(params)}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onBooked={(bookingId) => navigation.replace('Booking', { bookingId })}
      />
    </Screen>
  );
}

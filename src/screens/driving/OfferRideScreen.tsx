import { toRideDraft } from '@ayari/domain/rides/drafts';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { RideFallback } from '../../components/driving/RideFallback';
import { useOwnRide } from '../../hooks/driving/useOwnRide';
import { useRideManifest } from '../../hooks/driving/useRideManifest';
import type { ScreenProps } from '../../types/navigation';
import type { DrivingParams } from '../../types/routes/driving';
import { CopiedOffer } from './CopiedOffer';
import { EditedOffer } from './EditedOffer';
import { NewOffer } from './NewOffer';

function PrefilledOffer({ rideId, mode }: NonNullable<DrivingParams['OfferRide']>) {
  const { t } = useTranslation('offer');
  const ride = useOwnRide(rideId);
  const manifest = useRideManifest(rideId);
  if (!ride.data || !manifest.data) {
    return (
      <Screen title={t(`titles.${mode}`)}>
        <RideFallback loadable={ride.data ? manifest : ride} />
      </Screen>
    );
  }
  const { plate } = manifest.data;
  if (mode === 'edit') return <EditedOffer ride={ride.data} plate={plate} />;
  return <CopiedOffer source={toRideDraft(ride.data, plate)} mode={mode} />;
}

export function OfferRideScreen({ route: { params } }: ScreenProps<'OfferRide'>) {
  if (!params?.rideId) return <NewOffer />;
  return <PrefilledOffer key={`${params.mode}_${params.rideId}`} {...params} />;
}

import { useTranslation } from 'react-i18next';
import { lastOfferedCar } from '../../redux/slices/driving';
import { useAppNavigation } from '../useAppNavigation';
import { useCommand } from '../useCommand';
import { useStoredValue } from '../useStoredValue';
import { useToast } from '../useToast';
import type { Offer } from './useOfferSchema';

/** Publishes an offer, calls `onPublished`, and opens My trips. */
export function usePublishOffer(onPublished: () => void) {
  const { t } = useTranslation('offer');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const command = useCommand('offerRide');
  const [, updateLastCar] = useStoredValue(lastOfferedCar);

  async function publishOffer(offer: Offer) {
    const result = await command.run(offer);
    if (!result.ok) return;
    void updateLastCar(() => ({ car: offer.car, plate: offer.plate }));
    onPublished();
    showToast({ message: t('published', { count: result.output.ride_count }) });
    navigation.popTo('MyTrips', { tab: 'driving' });
  }

  return { command, publishOffer };
}

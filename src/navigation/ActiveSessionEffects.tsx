import { usePushBanners } from '../hooks/notices/usePushBanners';
import { useTrustedContacts } from '../hooks/safety/useTrustedContacts';
import { usePassengerListPrefetch } from '../hooks/driving/usePassengerListPrefetch';
import { useBoardingCodeDelivery } from '../hooks/driving/useBoardingCodeDelivery';
import { useSavedRentals } from '../hooks/rentals/useSavedRentals';
import { useTripCardPrefetch } from '../hooks/riding/useTripCardPrefetch';
import { useOutboxDelivery } from '../hooks/chat/useOutboxDelivery';
import { useWalletPrefetch } from '../hooks/wallet/useWalletPrefetch';
import { useLanguageSync } from '../hooks/accounts/useLanguageSync';

/** Background work that runs while an active user is signed in, whichever screen is open. */
export function ActiveSessionEffects() {
  useLanguageSync();
  useWalletPrefetch();
  useOutboxDelivery();
  useTripCardPrefetch();
  useSavedRentals();
  useBoardingCodeDelivery();
  usePassengerListPrefetch();
  useTrustedContacts();
  usePushBanners();
  return null;
}

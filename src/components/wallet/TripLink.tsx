import { isActive } from '@ayari/domain/accounts/profiles';
import type { WalletTx } from '@ayari/domain/wallet/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../common/Button';

/** Opens the booking, ride or rental that `row` concerns. A suspended user has no such screens. */
export function TripLink({ row }: { row: WalletTx }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { subject, ref_id, type, amount } = row;

  if (!isActive(user)) return null;
  if (subject.kind === 'rental') {
    return (
      <Button
        variant="secondary"
        icon="car-key"
        label={t('receipt.viewRental')}
        onPress={() => navigation.navigate('Rental', { rentalId: ref_id })}
      />
    );
  }
  if (subject.kind !== 'booking') return null;

  const isDriver = type === 'earning' || (type === 'refund' && amount < 0);
  const openTrip = () =>
    isDriver
      ? navigation.navigate('ManageRide', { rideId: subject.ride_id })
      : navigation.navigate('Booking', { bookingId: ref_id });
  return (
    <Button
      variant="secondary"
      icon="road-variant"
      label={t('receipt.viewTrip')}
      onPress={openTrip}
    />
  );
}

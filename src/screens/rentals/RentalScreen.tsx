import type { Rental } from '@ayari/domain/rentals/documents';
import { getOtherRole, isBookedRental, isLiveRental } from '@ayari/domain/rentals/lifecycle';
import { isAbortedPhase } from '@ayari/domain/rentals/phases';
import { useTranslation } from 'react-i18next';
import { CarRules } from '../../components/cars/CarRules';
import { InsuranceNote } from '../../components/cars/InsuranceNote';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { LoadableFallback } from '../../components/common/LoadableFallback';
import { RefreshFailure } from '../../components/common/RefreshFailure';
import { Screen } from '../../components/common/Screen';
import { ConditionSection } from '../../components/rentals/ConditionSection';
import { PartyCard } from '../../components/rentals/PartyCard';
import { RentalCommandButton } from '../../components/rentals/RentalCommandButton';
import { RentalPayment } from '../../components/rentals/RentalPayment';
import { RentalSafetyPanel } from '../../components/rentals/RentalSafetyPanel';
import { RentalStatusCard } from '../../components/rentals/RentalStatusCard';
import { RentalTerms } from '../../components/rentals/RentalTerms';
import { ResponseButton } from '../../components/rentals/ResponseButton';
import { ShortfallButton } from '../../components/rentals/ShortfallButton';
import { useRental } from '../../hooks/rentals/useRental';
import { useRentalView } from '../../hooks/rentals/useRentalView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useResource } from '../../hooks/useResource';
import { liveRentalsResource } from '../../redux/api/rentals';
import type { Loadable } from '../../types/loadable';
import type { ScreenProps } from '../../types/navigation';

function RentalDetail({ rental, loadable }: { rental: Rental; loadable: Loadable<Rental> }) {
  const { t } = useTranslation(['rentals', 'cars']);
  const navigation = useAppNavigation();
  const view = useRentalView(rental);
  const { actions, phase, role, otherParty } = view;
  // Keeps the list's offline copy in step with what the user does on this screen.
  useResource(liveRentalsResource, { uid: rental[role].id, role });

  function openRating() {
    navigation.navigate('Rate', {
      contextType: 'rental',
      contextId: rental.id,
      userId: otherParty.id,
    });
  }

  function renderNextStep() {
    if (actions.respond) {
      return (
        <>
          <ResponseButton response="approve" view={view} />
          <ResponseButton response="decline" view={view} />
        </>
      );
    }
    // The key keeps a handover's failure off the return button that replaces it.
    if (actions.confirmHandover)
      return <RentalCommandButton key="handover" name="confirmHandover" view={view} />;
    if (actions.claimReturn) return <RentalCommandButton name="claimReturn" view={view} />;
    if (actions.confirmReturn) return <RentalCommandButton name="returnRental" view={view} />;
    if (actions.rate && !view.isOtherPartyDeleted)
      return (
        <Button
          icon="star-outline"
          label={t('actions.rate', view.textParams)}
          onPress={openRating}
        />
      );
    if (role === 'borrower' && isAbortedPhase(phase)) {
      return (
        <Button
          label={t('cars:detail.findAnother')}
          onPress={() => navigation.popTo('BorrowCar')}
        />
      );
    }
    return null;
  }

  return (
    <Screen
      title={t('title')}
      headerRight={isBookedRental(rental) && <RentalSafetyPanel compact rental={rental} />}
      syncedAtMs={loadable.syncedAtMs}
      footer={renderNextStep()}
    >
      <RefreshFailure loadable={loadable} />
      <RentalStatusCard view={view} />
      {role === 'borrower' && phase === 'awaiting_funds' && <ShortfallButton rental={rental} />}
      {actions.denyReturn && <RentalCommandButton name="denyReturn" view={view} />}
      {rental.status === 'active' && rental.return_denied_at !== null && (
        <Callout tone="warning" message={t('returnDenied')} />
      )}
      <RentalTerms rental={rental} />
      <ConditionSection rental={rental} />
      <PartyCard person={otherParty} party={getOtherRole(role)} />
      {isBookedRental(rental) && <RentalSafetyPanel rental={rental} />}
      <RentalPayment rental={rental} />
      <CarRules rules={rental.car.rules} />
      {isLiveRental(rental) && <InsuranceNote reader={role} />}
      {actions.cancel && <RentalCommandButton name="cancelRental" view={view} />}
    </Screen>
  );
}

export function RentalScreen({ route }: ScreenProps<'Rental'>) {
  const { t } = useTranslation('rentals');
  const loadable = useRental(route.params.rentalId);
  if (loadable.data)
    return <RentalDetail key={loadable.data.id} rental={loadable.data} loadable={loadable} />;
  return (
    <Screen title={t('title')}>
      <LoadableFallback loadable={loadable} />
    </Screen>
  );
}

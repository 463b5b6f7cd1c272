import { getEmergencyNumber } from '@ayari/domain/safety/emergencyNumbers';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { LoadingState } from '../../components/common/LoadingState';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { StatusCard } from '../../components/common/StatusCard';
import { Text } from '../../components/common/Text';
import { SupportContact } from '../../components/legal/SupportContact';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useDialler } from '../../hooks/safety/useDialler';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch } from '../../hooks/useStore';
import { endSession } from '../../redux/sessionLifecycle';
import type { ScreenProps } from '../../types/navigation';

/** Ends the session of a deleted account, on each phone where it is open. */
function DeletedAccountScreen() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(endSession()), [dispatch]);
  return (
    <Screen header="none">
      <LoadingState />
    </Screen>
  );
}

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>) {
  const { t } = useTranslation('auth');
  const user = useCurrentUser();
  const signOut = useSignOut();
  const dialNumber = useDialler();

  if (user.deleted_at) return <DeletedAccountScreen />;

  const emergencyNumber = getEmergencyNumber(user.country);
  return (
    <Screen
      header="none"
      // A suspension can begin in the middle of a trip, and it hides the trip's SOS.
      footer={
        <Button
          variant="destructive"
          icon="phone"
          label={t('suspended.emergencyCall', { number: emergencyNumber })}
          onPress={() => dialNumber(emergencyNumber)}
        />
      }
    >
      <StatusCard
        icon="account-lock-outline"
        tone="warning"
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      <Card variant="quiet" gap="xs">
        <Text role="heading" aria-level={2} variant="overline" tone="muted">
          {t('suspended.reason')}
        </Text>
        <Text>{user.suspension_reason || t('suspended.noReason')}</Text>
      </Card>
      <SupportContact />
      <MenuGroup>
        <MenuRow
          icon="wallet-outline"
          label={t('suspended.wallet')}
          onPress={() => navigation.navigate('WalletHistory')}
        />
        <MenuRow
          icon="help-circle-outline"
          label={t('links.Help')}
          onPress={() => navigation.navigate('Help')}
        />
        <MenuRow
          icon="trash-can-outline"
          tone="danger"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
      <Button variant="secondary" icon="logout" label={t('signOut.action')} onPress={signOut} />
      <Text selectable variant="caption" tone="muted" align="center">
        {t('suspended.reference', { id: user.id })}
      </Text>
    </Screen>
  );
}

import type { Failure } from '@ayari/domain/errors';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { CommandButton } from '../../components/common/CommandButton';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { StatusCard } from '../../components/common/StatusCard';
import { useAccountDeletion } from '../../hooks/accounts/useAccountDeletion';
import { useFailureText } from '../../hooks/useFailureText';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../types/navigation';

type RemedyRoute = 'MyTrips' | 'RentalRequests' | 'WalletHistory' | 'Withdraw' | 'TopUp';

/** The screen on which the user can remove the cause of each refusal. */
const REMEDY_ROUTES: Partial<Record<Failure['code'], RemedyRoute>> = {
  rides_remain: 'MyTrips',
  rentals_remain: 'RentalRequests',
  payment_remains: 'WalletHistory',
  balance_remains: 'Withdraw',
  debt_remains: 'TopUp',
};

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('auth');
  const getFailureText = useFailureText();
  const isSuspended = useSession().stage === 'suspended';
  const { isRunning, failure, requestDeletion } = useAccountDeletion();
  const remedyRoute = failure && REMEDY_ROUTES[failure.code];
  // A suspended user cannot cancel or withdraw, so only support can help.
  const route = remedyRoute && isSuspended ? 'Help' : remedyRoute;

  const footer = (
    <>
      {failure && route && (
        <Callout
          tone="warning"
          title={t('deletion.blocked')}
          message={getFailureText(failure)}
          action={{ label: t(`deletion.open.${route}`), onPress: () => navigation.navigate(route) }}
        />
      )}
      <CommandButton
        variant="destructive"
        icon="trash-can-outline"
        label={t('deletion.title')}
        command={{ isRunning, failure: route ? null : failure }}
        onPress={requestDeletion}
      />
    </>
  );

  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <StatusCard
        icon="alert-outline"
        tone="danger"
        title={t('deletion.warning')}
        message={t(isSuspended ? 'deletion.suspendedNote' : 'deletion.conditions')}
      />
      <MenuGroup>
        <MenuRow
          icon="account-remove-outline"
          tone="danger"
          label={t('deletion.removedTitle')}
          description={t('deletion.removed')}
        />
        <MenuRow
          icon="archive-outline"
          tone="neutral"
          label={t('deletion.keptTitle')}
          description={t('deletion.kept')}
        />
      </MenuGroup>
    </Screen>
  );
}

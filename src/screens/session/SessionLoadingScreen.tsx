import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { LoadableFallback } from '../../components/common/LoadableFallback';
import { Screen } from '../../components/common/Screen';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useSession } from '../../hooks/useSession';

/** Shown between sign-in and the first read of the user's document. */
export function SessionLoadingScreen() {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  const signOut = useSignOut();
  return (
    <Screen header="none">
      <LoadableFallback loadable={user} />
      {user.failure && <Button variant="text" label={t('signOut.action')} onPress={signOut} />}
    </Screen>
  );
}

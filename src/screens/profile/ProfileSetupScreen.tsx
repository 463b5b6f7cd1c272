import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { LoadableFallback } from '../../components/common/LoadableFallback';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { SaveProfileButton } from '../../components/profile/SaveProfileButton';
import { useProfileForm } from '../../hooks/accounts/useProfileForm';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useResource } from '../../hooks/useResource';
import { useSession } from '../../hooks/useSession';
import { signUpResource } from '../../redux/api/accounts';
import { getAuthDisplayName } from '../../services/auth';

function useHeaderProps() {
  const { t } = useTranslation(['profile', 'auth']);
  const signOut = useSignOut();
  return {
    title: t('setup.title'),
    headerRight: <IconButton icon="logout" label={t('auth:signOut.action')} onPress={signOut} />,
  };
}

// Saving creates the user's document, whose listener then replaces this screen with Home.
function SetupForm({ verifiedPhone }: { verifiedPhone: string | null }) {
  const { t } = useTranslation('profile');
  const headerProps = useHeaderProps();
  const form = useProfileForm({
    display_name: getAuthDisplayName() ?? '',
    phone: verifiedPhone ?? '',
  });
  return (
    <Screen {...headerProps} footer={<SaveProfileButton form={form} />}>
      <Text tone="secondary" align="center">
        {t('setup.message')}
      </Text>
      <ProfileFields form={form} verifiedPhone={verifiedPhone} />
    </Screen>
  );
}

export function ProfileSetupScreen() {
  const headerProps = useHeaderProps();
  const signUp = useResource(signUpResource, useSession().uid);
  if (signUp.data === undefined) {
    return (
      <Screen {...headerProps}>
        <LoadableFallback loadable={signUp} />
      </Screen>
    );
  }
  return <SetupForm verifiedPhone={signUp.data?.verified_phone ?? null} />;
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { SaveProfileButton } from '../../components/profile/SaveProfileButton';
import { useProfileForm } from '../../hooks/accounts/useProfileForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const showToast = useToast();
  const form = useProfileForm(user, handleSaved);
  const allowRemoval = useDiscardGuard(form.hasChanges);

  function handleSaved(): void {
    showToast({ message: t('edit.saved') });
    allowRemoval();
    navigation.goBack();
  }

  return (
    <Screen title={t('edit.title')} footer={<SaveProfileButton form={form} />}>
      <ProfileFields form={form} verifiedPhone={user.verified_phone} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/accounts/useProfileForm';
import { CommandButton } from '../common/CommandButton';
import { Text } from '../common/Text';

export function SaveProfileButton({ form }: { form: ProfileForm }) {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <>
      {/* The invalid field may be scrolled out of view. */}
      {form.hasErrors && (
        <Text variant="caption" tone="danger" align="center">
          {t('form.invalid')}
        </Text>
      )}
      <CommandButton command={form.command} label={t('common:save')} onPress={form.submitForm} />
    </>
  );
}

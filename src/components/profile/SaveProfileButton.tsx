import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/accounts/useProfileForm';
import { Callout } from '../common/Callout';
import { CommandButton } from '../common/CommandButton';

export function SaveProfileButton({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('common');
  return (
    <>
      {/* The invalid field may be scrolled out of view. */}
      {form.hasErrors && <Callout tone="danger" message={t('formInvalid')} />}
      <CommandButton command={form.command} label={t('save')} onPress={form.submitForm} />
    </>
  );
}

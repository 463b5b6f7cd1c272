import { LIMITS } from '@ayari/domain/limits';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField';
import type { FieldBinding } from '../forms/FormField';

export function GroupNameField({ value, onChange, error }: FieldBinding<string>) {
  const { t } = useTranslation('chat');
  return (
    <TextField
      autoFocus
      icon="account-group-outline"
      label={t('group.name')}
      characterLimit={LIMITS.groupNameLength}
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

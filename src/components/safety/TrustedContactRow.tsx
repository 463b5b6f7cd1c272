import { formatPhone } from '@ayari/domain/phones/formatPhone';
import type { TrustedContact } from '@ayari/domain/safety/documents';
import { useTranslation } from 'react-i18next';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { IconButton } from '../common/IconButton';
import { NamedRow } from './NamedRow';

export function TrustedContactRow({ contact: { name, phone } }: { contact: TrustedContact }) {
  const { t } = useTranslation(['safety', 'common']);
  const confirm = useConfirm();
  const showFailure = useFailureToast();
  const command = useCommand('removeTrustedContact');

  async function removeContact() {
    const isConfirmed = await confirm({
      title: t('contacts.removeTitle', { name }),
      message: t('contacts.removeMessage'),
      confirmLabel: t('common:remove'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    const result = await command.run({ phone });
    if (!result.ok) showFailure(result.failure);
  }

  return (
    <NamedRow
      name={name}
      description={formatPhone(phone)}
      action={
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          tone="secondary"
          label={t('contacts.remove', { name })}
          disabled={command.isRunning}
          onPress={removeContact}
        />
      }
    />
  );
}

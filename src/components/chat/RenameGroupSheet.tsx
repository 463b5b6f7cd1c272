import { chatContract } from '@ayari/domain/chat/contract';
import type { Conversation } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useZodForm } from '../../hooks/useZodForm';
import { BottomSheet } from '../common/BottomSheet';
import { CommandButton } from '../common/CommandButton';
import { FormField } from '../forms/FormField';
import { GroupNameField } from './GroupNameField';

export function RenameGroupSheet({ group, onClose }: { group: Conversation; onClose: () => void }) {
  const { t } = useTranslation(['chat', 'common']);
  const command = useCommand('renameGroup');
  const form = useZodForm(chatContract.renameGroup.input, {
    conversation_id: group.id,
    name: group.name,
  });

  const submitName = form.handleSubmit(async (input) => {
    const result = await command.run(input);
    if (result.ok) onClose();
  });

  return (
    <BottomSheet
      visible
      title={t('group.rename')}
      onClose={onClose}
      footer={<CommandButton command={command} label={t('common:save')} onPress={submitName} />}
    >
      <FormField
        control={form.control}
        name="name"
        render={(field) => <GroupNameField {...field} />}
      />
    </BottomSheet>
  );
}

import type { Conversation } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { CommandButton } from '../common/CommandButton';

export function LeaveGroupButton({ group, isAdmin }: { group: Conversation; isAdmin: boolean }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const command = useCommand('leaveGroup');

  function describeOutcome(): string {
    if (group.member_ids.length === 1) return t('group.leaveAsLastMessage');
    return t(isAdmin ? 'group.leaveAsAdminMessage' : 'group.leaveMessage');
  }

  async function leaveGroup() {
    const isConfirmed = await confirm({
      icon: 'exit-to-app',
      tone: 'danger',
      title: t('group.leaveTitle'),
      message: describeOutcome(),
      confirmLabel: t('group.leaveConfirm'),
    });
    if (!isConfirmed) return;
    const result = await command.run({ conversation_id: group.id });
    if (result.ok) navigation.popTo('Tabs', { screen: 'Chat' });
  }

  return (
    <CommandButton
      command={command}
      variant="destructive"
      icon="exit-to-app"
      label={t('group.leave')}
      onPress={leaveGroup}
    />
  );
}

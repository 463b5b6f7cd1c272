import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPicker } from '../../components/chat/MemberPicker';
import { Callout } from '../../components/common/Callout';
import { CommandButton } from '../../components/common/CommandButton';
import { Screen } from '../../components/common/Screen';
import { useCommand } from '../../hooks/useCommand';
import { useResource } from '../../hooks/useResource';
import { conversationResource } from '../../redux/api/chat';
import type { Contact } from '../../types/chat';
import type { ScreenProps } from '../../types/navigation';

export function AddGroupMembersScreen({ navigation, route }: ScreenProps<'AddGroupMembers'>) {
  const { conversationId } = route.params;
  const { t } = useTranslation('chat');
  const command = useCommand('addGroupMembers');
  const group = useResource(conversationResource, conversationId);
  const [contacts, setContacts] = useState<Contact[]>([]);

  async function addMembers() {
    const result = await command.run({
      conversation_id: conversationId,
      user_ids: contacts.map(({ id }) => id),
    });
    if (result.ok) navigation.popTo('ChatDetails', { conversationId });
  }

  return (
    <Screen
      title={t('group.addMembers')}
      scroll={false}
      footer={
        <CommandButton
          command={command}
          label={t('group.addToGroup')}
          disabled={contacts.length === 0}
          onPress={addMembers}
        />
      }
    >
      <MemberPicker
        value={contacts}
        onChange={setContacts}
        memberIds={group.data?.member_ids}
        header={<Callout message={t('group.historyNote')} />}
      />
    </Screen>
  );
}

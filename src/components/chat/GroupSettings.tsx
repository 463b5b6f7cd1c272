import type { Conversation, Membership } from '@ayari/domain/chat/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { LeaveGroupButton } from './LeaveGroupButton';
import { MemberList } from './MemberList';
import { MuteSwitch } from './MuteSwitch';
import { RenameGroupSheet } from './RenameGroupSheet';

export function GroupSettings({
  group,
  membership,
}: {
  group: Conversation;
  membership: Membership;
}) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const adminId = group.admin_id;
  const isAdmin = adminId === membership.user_id;

  return (
    <>
      <MenuGroup>
        <MuteSwitch membership={membership} />
        {isAdmin && (
          <MenuRow
            icon="pencil-outline"
            label={t('group.rename')}
            onPress={() => setIsRenaming(true)}
          />
        )}
        {isAdmin && (
          <MenuRow
            icon="account-plus-outline"
            label={t('group.addMembers')}
            onPress={() => navigation.navigate('AddGroupMembers', { conversationId: group.id })}
          />
        )}
        {!isAdmin && adminId !== null && (
          <MenuRow
            icon="flag-outline"
            tone="danger"
            label={t('group.report')}
            onPress={() =>
              navigation.navigate('Report', { userId: adminId, conversationId: group.id })
            }
          />
        )}
      </MenuGroup>
      <MemberList group={group} />
      <LeaveGroupButton group={group} isAdmin={isAdmin} />
      {isRenaming && <RenameGroupSheet group={group} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

import type { Profile } from '@ayari/domain/accounts/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CommandButton } from '../common/CommandButton';
import { Stack } from '../common/Stack';

interface MemberActionsSheetProps {
  conversationId: string;
  member: Profile;
  onClose: () => void;
}

/** What a group's admin can do about another member. */
export function MemberActionsSheet({ conversationId, member, onClose }: MemberActionsSheetProps) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const adminCommand = useCommand('setGroupAdmin');
  const removeCommand = useCommand('removeGroupMember');
  const input = { conversation_id: conversationId, user_id: member.id };
  const name = member.display_name;

  function openProfile() {
    onClose();
    navigation.navigate('PublicProfile', { userId: member.id });
  }

  async function makeAdmin() {
    const isConfirmed = await confirm({
      icon: 'shield-account-outline',
      title: t('group.makeAdminTitle', { name }),
      message: t('group.makeAdminMessage'),
      confirmLabel: t('common:confirm'),
    });
    if (isConfirmed && (await adminCommand.run(input)).ok) onClose();
  }

  async function removeMember() {
    const isConfirmed = await confirm({
      icon: 'account-remove-outline',
      tone: 'danger',
      title: t('group.removeTitle', { name }),
      message: t('group.removeMessage'),
      confirmLabel: t('common:remove'),
    });
    if (isConfirmed && (await removeCommand.run(input)).ok) onClose();
  }

  return (
    <BottomSheet visible title={name} onClose={onClose}>
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon="account-outline"
          label={t('viewProfile')}
          onPress={openProfile}
        />
        <CommandButton
          hideOfflineReason
          command={adminCommand}
          variant="secondary"
          icon="shield-account-outline"
          label={t('group.makeAdmin')}
          onPress={makeAdmin}
        />
        <CommandButton
          command={removeCommand}
          variant="destructive"
          icon="account-remove-outline"
          label={t('group.remove')}
          onPress={removeMember}
        />
      </Stack>
    </BottomSheet>
  );
}

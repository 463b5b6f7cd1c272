import type { Profile } from '@ayari/domain/accounts/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ConfirmedCommandButton } from '../common/ConfirmedCommandButton';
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
  const input = { conversation_id: conversationId, user_id: member.id };
  const name = member.display_name;

  function openProfile() {
    onClose();
    navigation.navigate('PublicProfile', { userId: member.id });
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
        <ConfirmedCommandButton
          hideOfflineReason
          variant="secondary"
          icon="shield-account-outline"
          label={t('group.makeAdmin')}
          name="setGroupAdmin"
          input={input}
          confirmation={{
            title: t('group.makeAdminTitle', { name }),
            message: t('group.makeAdminMessage'),
            confirmLabel: t('common:confirm'),
          }}
          onSuccess={onClose}
        />
        <ConfirmedCommandButton
          variant="destructive"
          icon="account-remove-outline"
          label={t('group.remove')}
          name="removeGroupMember"
          input={input}
          confirmation={{
            title: t('group.removeTitle', { name }),
            message: t('group.removeMessage'),
            confirmLabel: t('common:remove'),
          }}
          onSuccess={onClose}
        />
      </Stack>
    </BottomSheet>
  );
}

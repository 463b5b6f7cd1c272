import type { Conversation } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmedCommandButton } from '../common/ConfirmedCommandButton';

export function LeaveGroupButton({ group, isAdmin }: { group: Conversation; isAdmin: boolean }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();

  function describeOutcome(): string {
    if (group.member_ids.length === 1) return t('group.leaveAsLastMessage');
    return t(isAdmin ? 'group.leaveAsAdminMessage' : 'group.leaveMessage');
  }

  return (
    <ConfirmedCommandButton
      variant="destructive"
      icon="exit-to-app"
      label={t('group.leave')}
      name="leaveGroup"
      input={{ conversation_id: group.id }}
      confirmation={{
        title: t('group.leaveTitle'),
        message: describeOutcome(),
        confirmLabel: t('group.leaveConfirm'),
      }}
      onSuccess={() => navigation.popTo('Tabs', { screen: 'Chat' })}
    />
  );
}

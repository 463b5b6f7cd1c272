import type { Membership, Message } from '@ayari/domain/chat/documents';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useMessageText } from '../../hooks/chat/useMessageText';
import { useNameFormatter } from '../../hooks/chat/useNameFormatter';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import { ActionRow } from '../common/ActionRow';
import { BottomSheet } from '../common/BottomSheet';
import { MenuGroup } from '../common/MenuGroup';
import { Text } from '../common/Text';

interface MessageActionsSheetProps {
  membership: Membership;
  message: Message;
  onClose: () => void;
}

export function MessageActionsSheet({ membership, message, onClose }: MessageActionsSheetProps) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const describeMessage = useMessageText();
  const formatName = useNameFormatter();
  const userId = message.sender_id;
  const isOwn = userId === membership.user_id;

  async function copyText() {
    onClose();
    const isCopied = await setStringAsync(message.text);
    showToast(
      isCopied
        ? { message: t('common:copied') }
        : { message: t('room.copyFailed'), tone: 'danger' },
    );
  }

  function openProfile() {
    onClose();
    navigation.navigate('PublicProfile', { userId });
  }

  function openReport() {
    onClose();
    navigation.navigate('Report', {
      userId,
      conversationId: membership.conversation_id,
      messageId: message.id,
    });
  }

  return (
    <BottomSheet
      visible
      title={isOwn ? t('you') : formatName(message.sender_name)}
      onClose={onClose}
    >
      <Text tone="secondary" numberOfLines={3}>
        {describeMessage(message)}
      </Text>
      <MenuGroup>
        {message.text !== '' && (
          <ActionRow icon="content-copy" label={t('common:copy')} onPress={copyText} />
        )}
        {!isOwn && message.sender_name !== '' && (
          <ActionRow icon="account-outline" label={t('viewProfile')} onPress={openProfile} />
        )}
        {!isOwn && (
          <ActionRow
            icon="flag-outline"
            tone="danger"
            label={t('room.report')}
            onPress={openReport}
          />
        )}
      </MenuGroup>
    </BottomSheet>
  );
}

import type { Membership } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import type { TextTone } from '../../constants/theme';
import { useMessageText } from '../../hooks/chat/useMessageText';
import { useNameFormatter } from '../../hooks/chat/useNameFormatter';
import { useBlockedIds } from '../../hooks/useBlockedIds';
import { useUnsentContent } from '../../hooks/chat/useUnsentContent';
import { getDeliveryStatus, isHiddenMessage } from '../../utils/chatTimeline';
import { Text } from '../common/Text';

/** One line about a chat: an unsent message, else a draft, else the last message. */
export function ChatPreview({ membership }: { membership: Membership }) {
  const { t } = useTranslation('chat');
  const describeMessage = useMessageText();
  const formatName = useNameFormatter();
  const blockedIds = useBlockedIds();
  const { entry, draft } = useUnsentContent(membership.conversation_id);
  const addPrefix = (prefix: string, text: string) => t('list.prefixed', { prefix, text });

  function describeLastMessage({ last_message: message, kind, user_id }: Membership): string {
    if (!message) return t('list.noMessages');
    const text = describeMessage(message);
    if (message.event) return text;
    if (message.sender_id === user_id) return addPrefix(t('you'), text);
    if (kind === 'direct') return text;
    if (isHiddenMessage(message, blockedIds)) return t('list.hiddenMessage');
    return addPrefix(formatName(message.sender_name.split(' ')[0] ?? ''), text);
  }

  function getPreview(): { text: string; tone: TextTone } {
    if (entry) {
      const status = getDeliveryStatus(entry);
      const text = addPrefix(t(`status.${status}`), describeMessage(entry.message));
      return { text, tone: status === 'notSent' ? 'danger' : 'secondary' };
    }
    if (draft && !membership.has_unread)
      return { text: addPrefix(t('list.draft'), draft), tone: 'accent' };
    return {
      text: describeLastMessage(membership),
      tone: membership.has_unread ? 'primary' : 'secondary',
    };
  }

  const { text, tone } = getPreview();
  return (
    <Text variant="caption" tone={tone} numberOfLines={1}>
      {text.replace(/\s+/g, ' ')}
    </Text>
  );
}

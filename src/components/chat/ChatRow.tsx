import type { Membership } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useChatTimes } from '../../hooks/chat/useChatTimes';
import { useNameFormatter } from '../../hooks/chat/useNameFormatter';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ChatAvatar } from './ChatAvatar';
import { ChatPreview } from './ChatPreview';

export function ChatRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const formatName = useNameFormatter();
  const { formatListTime } = useChatTimes();
  const unreadCount = membership.unread_times_ms.length;

  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate('ChatRoom', { conversationId: membership.conversation_id })
      }
    >
      <ChatAvatar membership={membership} size={52} />
      <Stack fill gap="xxs">
        <Row gap="sm" justify="space-between">
          <Text variant="subtitle" numberOfLines={1}>
            {formatName(membership.title)}
          </Text>
          {membership.active_at !== null && (
            <Text variant="micro" tone={unreadCount > 0 ? 'accent' : 'muted'} style={styles.time}>
              {formatListTime(membership.active_at)}
            </Text>
          )}
        </Row>
        <Row gap="sm">
          <Stack fill>
            <ChatPreview membership={membership} />
          </Stack>
          {membership.is_muted && (
            <View accessible role="img" aria-label={t('list.muted')}>
              <Icon name="bell-off-outline" tone="muted" size={16} />
            </View>
          )}
          {unreadCount > 0 && (
            <View accessible role="img" aria-label={t('common:unread', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  time: { flexShrink: 0 },
});

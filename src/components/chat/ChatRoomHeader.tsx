import type { ChatTrip, Membership } from '@ayari/domain/chat/documents';
import { getTripTitle } from '@ayari/domain/chat/trips';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNameFormatter } from '../../hooks/chat/useNameFormatter';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ChatAvatar } from './ChatAvatar';

interface ChatRoomHeaderProps {
  membership: Membership;
  trip: ChatTrip | null;
  onPress: () => void;
}

export function ChatRoomHeader({ membership, trip, onPress }: ChatRoomHeaderProps) {
  const { t } = useTranslation('chat');
  const formatName = useNameFormatter();
  return (
    <Touchable accessibilityHint={t('details.title')} onPress={onPress} style={styles.header}>
      <ChatAvatar membership={membership} size={40} />
      <Stack fill gap="none">
        <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {formatName(membership.title)}
        </Text>
        <Text
          variant="caption"
          tone={trip ? 'accent' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {trip ? getTripTitle(trip) : t('room.subtitle')}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

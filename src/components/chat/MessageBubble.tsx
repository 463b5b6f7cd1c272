import type { Message } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import type { TimelineItem } from '../../types/chat';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photos/Photo';
import { MessageMeta } from './MessageMeta';

export interface MessageHandlers {
  onOpenActions: (message: Message) => void;
  onOpenPhoto: (url: string) => void;
}

interface MessageBubbleProps
  extends Pick<TimelineItem, 'message' | 'localPhoto' | 'status' | 'startsRun'>, MessageHandlers {
  senderName: string | null;
}

const PHOTO_WIDTH = 220;
const TAIL_RADIUS = 5;

export function MessageBubble({
  message,
  localPhoto,
  status,
  startsRun,
  senderName,
  onOpenActions,
  onOpenPhoto,
}: MessageBubbleProps) {
  const { t } = useTranslation('photos');
  const isOwn = status !== null;
  const isGold = isOwn && status !== 'notSent';
  const photoUrl = message.photo_url;

  function openActions() {
    // The user's own photo has nothing to copy or report.
    if (!isOwn || message.text !== '') onOpenActions(message);
  }

  return (
    <Touchable
      onPress={photoUrl ? () => onOpenPhoto(photoUrl) : openActions}
      onLongPress={openActions}
      style={[
        styles.bubble,
        isOwn && (isGold ? styles.own : styles.unsent),
        startsRun && (isOwn ? styles.rightTail : styles.leftTail),
      ]}
    >
      {senderName !== null && (
        <Text variant="captionStrong" tone="accent" numberOfLines={1} style={styles.sender}>
          {senderName}
        </Text>
      )}
      {(photoUrl !== null || localPhoto !== null) && (
        <Photo url={photoUrl} localPhoto={localPhoto} label={t('photo')} style={styles.photo} />
      )}
      <View style={styles.body}>
        {message.text !== '' && (
          <Text tone={isGold ? 'onAccent' : 'primary'} style={styles.text}>
            {message.text}
          </Text>
        )}
        <MessageMeta
          timeMs={message.created_at}
          status={status}
          tone={isGold ? 'onAccent' : 'secondary'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    flexShrink: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  own: { borderColor: colors.accent, backgroundColor: colors.accent },
  unsent: { borderColor: tones.danger.border, backgroundColor: tones.danger.tint },
  leftTail: { borderTopLeftRadius: TAIL_RADIUS },
  rightTail: { borderTopRightRadius: TAIL_RADIUS },
  sender: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  photo: { width: PHOTO_WIDTH, maxWidth: '100%', height: PHOTO_WIDTH, borderRadius: radii.button },
  // The time shares a line with a short text, and wraps below a long one.
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  text: { maxWidth: '100%' },
});

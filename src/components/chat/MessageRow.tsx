import { isTrip } from '@ayari/domain/chat/trips';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useMessageText } from '../../hooks/chat/useMessageText';
import type { TimelineItem } from '../../types/chat';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { DaySeparator } from './DaySeparator';
import { MessageBubble, type MessageHandlers } from './MessageBubble';
import { TripEventCard } from './TripEventCard';
import { UnsentActions } from './UnsentActions';

interface MessageRowProps extends TimelineItem, MessageHandlers {
  isGroup: boolean;
}

const AVATAR_SIZE = 28;

export const MessageRow = memo(function MessageRow({
  isGroup,
  startsDay,
  failure,
  ...bubbleProps
}: MessageRowProps) {
  const { message, status, startsRun } = bubbleProps;
  const { describeMessage, formatName } = useMessageText();
  const isOwn = status !== null;
  const hasSenderColumn = isGroup && !isOwn;
  const senderName = hasSenderColumn && startsRun ? formatName(message.sender_name) : null;

  function renderContent() {
    if (message.event && isTrip(message.event))
      return <TripEventCard message={message} trip={message.event} />;
    if (message.event)
      return (
        <Text variant="caption" tone="muted" align="center">
          {describeMessage(message)}
        </Text>
      );
    return (
      <Row gap="sm" align="flex-start" justify={isOwn ? 'flex-end' : 'flex-start'}>
        {hasSenderColumn && (
          <View style={styles.senderColumn}>
            {senderName !== null && <Avatar name={senderName} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble senderName={senderName} {...bubbleProps} />
      </Row>
    );
  }

  return (
    <View style={startsRun || message.event ? styles.firstRow : styles.row}>
      {startsDay && <DaySeparator timeMs={message.created_at} />}
      {renderContent()}
      {status === 'notSent' && <UnsentActions messageId={message.id} failure={failure} />}
    </View>
  );
});

const styles = StyleSheet.create({
  firstRow: { paddingTop: spacing.md },
  row: { paddingTop: spacing.xs },
  senderColumn: { width: AVATAR_SIZE },
});

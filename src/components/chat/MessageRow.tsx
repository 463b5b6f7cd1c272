import { isTrip } from '@ayari/domain/chat/trips';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { spacing } from '../../constants/theme';
import { useNameFormatter } from '../../hooks/chat/useNameFormatter';
import type { TimelineItem } from '../../types/chat';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';
import { DaySeparator } from './DaySeparator';
import { GroupEventLine } from './GroupEventLine';
import { MessageBubble, type MessageHandlers } from './MessageBubble';
import { TripEventCard } from './TripEventCard';
import { UnsentActions } from './UnsentActions';

interface MessageRowProps extends TimelineItem, MessageHandlers {
  isGroup: boolean;
}

const AVATAR_SIZE = 28;

/** RTK Query clones a list on each update, so an unchanged message arrives as a new object. */
function arePropsEqual(
  { message: previousMessage, ...previous }: MessageRowProps,
  { message: nextMessage, ...next }: MessageRowProps,
): boolean {
  return (
    shallowEqual(previous, next) && JSON.stringify(previousMessage) === JSON.stringify(nextMessage)
  );
}

export const MessageRow = memo(function MessageRow({
  isGroup,
  startsDay,
  failure,
  ...bubbleProps
}: MessageRowProps) {
  const { message, status, startsRun } = bubbleProps;
  const formatName = useNameFormatter();
  const isOwn = status !== null;
  const hasSenderColumn = isGroup && !isOwn;
  const senderName = hasSenderColumn && startsRun ? formatName(message.sender_name) : null;

  function renderContent() {
    if (message.event && isTrip(message.event))
      return <TripEventCard message={message} trip={message.event} />;
    if (message.event) return <GroupEventLine message={message} />;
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
}, arePropsEqual);

const styles = StyleSheet.create({
  firstRow: { paddingTop: spacing.md },
  row: { paddingTop: spacing.xs },
  senderColumn: { width: AVATAR_SIZE },
});

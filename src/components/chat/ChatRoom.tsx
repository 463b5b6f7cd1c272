import type { Membership, Message } from '@ayari/domain/chat/documents';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCurrentTrip } from '../../hooks/chat/useCurrentTrip';
import { useTimeline } from '../../hooks/chat/useTimeline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBlockedIds } from '../../hooks/useBlockedIds';
import type { TimelineItem } from '../../types/chat';
import { Callout } from '../common/Callout';
import { Screen } from '../common/Screen';
import { PhotoViewer } from '../photos/PhotoViewer';
import { PersonMenu } from '../safety/PersonMenu';
import { ChatRoomHeader } from './ChatRoomHeader';
import { Composer } from './Composer';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList } from './MessageList';

export function ChatRoom({ membership }: { membership: Membership }) {
  const { conversation_id: conversationId, peer_id: peerId } = membership;
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const blockedIds = useBlockedIds();
  const timeline = useTimeline(membership);
  const trip = useCurrentTrip(membership);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const [openPhotoUrl, setOpenPhotoUrl] = useState<string | null>(null);
  const isGroup = membership.kind === 'group';
  const photoUrls = timeline.data?.flatMap(({ message }) => message.photo_url ?? []).reverse();

  function getClosedReason(): string | null {
    if (isGroup) return null;
    if (peerId === null) return t('room.closed');
    return blockedIds.includes(peerId) ? t('room.blocked') : null;
  }
  const closedReason = getClosedReason();

  return (
    <Screen
      scroll={false}
      syncedAtMs={timeline.syncedAtMs}
      headerRight={
        peerId !== null && (
          <PersonMenu
            person={{ id: peerId, display_name: membership.title }}
            conversationId={conversationId}
          />
        )
      }
      headerContent={
        <ChatRoomHeader
          membership={membership}
          trip={trip}
          onPress={() => navigation.navigate('ChatDetails', { conversationId })}
        />
      }
    >
      <MessageList
        timeline={timeline}
        isGroup={isGroup}
        listRef={listRef}
        onOpenActions={setSelectedMessage}
        onOpenPhoto={setOpenPhotoUrl}
      />
      {closedReason ? (
        <View style={styles.closedNote}>
          <Callout tone="neutral" message={closedReason} />
        </View>
      ) : (
        <Composer
          conversationId={conversationId}
          trip={trip}
          onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      {selectedMessage && (
        <MessageActionsSheet
          membership={membership}
          message={selectedMessage}
          onClose={() => setSelectedMessage(null)}
        />
      )}
      <PhotoViewer url={openPhotoUrl} urls={photoUrls} onClose={() => setOpenPhotoUrl(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  closedNote: { padding: spacing.md },
});

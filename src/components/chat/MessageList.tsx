import { useCallback, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View, type ListRenderItem } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { TimelineItem } from '../../types/chat';
import type { LoadableList } from '../../types/loadable';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { LoadableFallback } from '../common/LoadableFallback';
import { RefreshFailure } from '../common/RefreshFailure';
import type { MessageHandlers } from './MessageBubble';
import { MessageRow } from './MessageRow';
import { MessageSkeletons } from './MessageSkeletons';

interface MessageListProps extends MessageHandlers {
  timeline: LoadableList<TimelineItem>;
  isGroup: boolean;
  listRef: RefObject<FlatList<TimelineItem> | null>;
}

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

function getItemKey(item: TimelineItem): string {
  return item.message.id;
}

export function MessageList({
  timeline,
  isGroup,
  listRef,
  onOpenActions,
  onOpenPhoto,
}: MessageListProps) {
  const { t } = useTranslation('chat');
  const isOffline = useIsOffline();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const hasEarlierPage = timeline.hasMore && !isOffline;

  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item }) => (
      <MessageRow
        {...item}
        isGroup={isGroup}
        onOpenActions={onOpenActions}
        onOpenPhoto={onOpenPhoto}
      />
    ),
    [isGroup, onOpenActions, onOpenPhoto],
  );

  if (!timeline.data || (timeline.data.length === 0 && !hasEarlierPage)) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
        {timeline.data ? (
          <EmptyState
            icon="hand-wave-outline"
            title={t('room.emptyTitle')}
            message={t('room.safetyNote')}
          />
        ) : (
          <LoadableFallback loadable={timeline} skeleton={<MessageSkeletons />} />
        )}
      </ScrollView>
    );
  }

  return (
    <View style={styles.fill}>
      {/* Inverted: the header is at the bottom, and the end is the oldest message. */}
      <FlatList
        inverted
        ref={listRef}
        tabIndex={0}
        data={timeline.data}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={15}
        windowSize={9}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        // Only after a scroll, so that opening a room never loads a second page.
        onEndReached={hasEarlierPage && isScrolledBack ? timeline.loadMore : undefined}
        onEndReachedThreshold={0.2}
        ListHeaderComponent={<RefreshFailure loadable={timeline} />}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          hasEarlierPage ? (
            <Button
              variant="text"
              label={t('room.earlier')}
              loading={timeline.isLoadingMore}
              onPress={timeline.loadMore}
            />
          ) : (
            <Callout tone="accent" icon="shield-check-outline" message={t('room.safetyNote')} />
          )
        }
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-double-down"
            label={t('room.latest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.md },
  content: { flexGrow: 1, padding: spacing.md },
  footer: { flexGrow: 1 },
  latestButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});

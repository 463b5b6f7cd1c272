import type { Membership } from '@ayari/domain/chat/documents';
import { useEffect, useMemo } from 'react';
import { earliestReadMarkersResource, messagesResource } from '../../redux/api/chat';
import { outbox, removeEntries } from '../../redux/slices/outbox';
import type { TimelineItem } from '../../types/chat';
import type { LoadableList } from '../../types/loadable';
import { buildTimeline } from '../../utils/chatTimeline';
import { useBlockedIds } from '../useBlockedIds';
import { useResource } from '../useResource';
import { useAppDispatch } from '../useStore';
import { useStoredValue } from '../useStoredValue';
import { useReadMarker } from './useReadMarker';

/** The rows of a room, newest first. Showing them marks them as read. */
export function useTimeline(membership: Membership): LoadableList<TimelineItem> {
  const { conversation_id: conversationId, user_id: uid, kind, last_message } = membership;
  const dispatch = useAppDispatch();
  const blockedIds = useBlockedIds();
  const [entries] = useStoredValue(outbox);
  const messages = useResource(messagesResource, conversationId);
  const markers = useResource(earliestReadMarkersResource, conversationId);
  const readByAllAtMs = markers.data?.find((marker) => marker.id !== uid)?.read_at ?? 0;
  // A room that was never opened has no offline copy, but the chat list has its last message.
  const fallbackMessage = messages.failure?.code === 'offline' ? last_message : null;

  useReadMarker(membership, messages.data ?? []);

  useEffect(() => {
    if (messages.data && !messages.isStale)
      void dispatch(removeEntries(messages.data.map(({ id }) => id)));
  }, [dispatch, messages.data, messages.isStale]);

  const items = useMemo(
    () =>
      buildTimeline({
        uid,
        messages: messages.data ?? (fallbackMessage ? [fallbackMessage] : []),
        entries: entries.filter((entry) => entry.conversationId === conversationId),
        hiddenSenderIds: kind === 'group' ? blockedIds : [],
        readByAllAtMs,
      }),
    [uid, messages.data, fallbackMessage, entries, conversationId, kind, blockedIds, readByAllAtMs],
  );

  return { ...messages, data: messages.data || items.length > 0 ? items : undefined };
}

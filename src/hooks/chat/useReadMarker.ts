import type { Membership, Message } from '@ayari/domain/chat/documents';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { sendReadMarker } from '../../services/chat';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks `messages`, newest first, as read while their room is on screen. */
export function useReadMarker(membership: Membership, messages: Message[]): void {
  const { conversation_id: conversationId, user_id: uid } = membership;
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  // The user's own message needs no write, unless it follows an unread one.
  const newestMessage = messages.find(
    (message) => membership.has_unread || message.sender_id !== uid,
  );
  const readAtMs = newestMessage?.created_at ?? 0;
  const shouldAdvance = isFocused && !isInBackground && readAtMs > membership.read_at;

  useEffect(() => {
    if (shouldAdvance) sendReadMarker(conversationId, { id: uid, read_at: readAtMs });
  }, [shouldAdvance, conversationId, uid, readAtMs]);
}

import { splitNameWords } from '@ayari/domain/accounts/nameSearch';
import type { Message, ReadMarker } from '@ayari/domain/chat/documents';
import { getConversationPath } from '@ayari/domain/chat/ids';
import {
  doc,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { getCollection } from './references';

export type MessageDraft = Omit<Message, 'event' | 'created_at'>;

export function buildChatListQuery(db: Firestore, uid: string) {
  return query(
    getCollection(db, 'memberships'),
    where('user_id', '==', uid),
    where('active_at', '>', new Date(0)),
    orderBy('active_at', 'desc'),
  );
}

export function buildUnreadChatsQuery(db: Firestore, uid: string) {
  return query(
    getCollection(db, 'memberships'),
    where('user_id', '==', uid),
    where('has_unread', '==', true),
    where('is_muted', '==', false),
  );
}

export function buildMessagesQuery(db: Firestore, conversationId: string) {
  const messages = getCollection(db, 'messages', getConversationPath(conversationId));
  return query(messages, orderBy('created_at', 'desc'));
}

/** The members who have read the least come first. */
export function buildReadMarkersQuery(db: Firestore, conversationId: string) {
  const markers = getCollection(db, 'readMarkers', getConversationPath(conversationId));
  return query(markers, orderBy('read_at'));
}

/** Each word of `text` must start a word of the name. Equality filters need no composite index. */
export function buildPeopleQuery(db: Firestore, text: string) {
  const words = [...new Set(splitNameWords(text))];
  const filters = words.map((word) => where(`name_prefixes.${word}`, '==', true));
  return query(getCollection(db, 'profiles'), ...filters);
}

/**
 * Creates the message unless an earlier attempt did. Offline, a transaction fails, whereas `setDoc`
 * would neither succeed nor fail.
 */
export function createMessageIfAbsent(
  db: Firestore,
  conversationId: string,
  { id, ...fields }: MessageDraft,
): Promise<void> {
  const reference = doc(db, getConversationPath(conversationId), 'messages', id);
  return runTransaction(
    db,
    async (transaction) => {
      if ((await transaction.get(reference)).exists()) return;
      transaction.set(reference, { ...fields, event: null, created_at: serverTimestamp() });
    },
    { maxAttempts: 1 },
  );
}

export function updateReadMarker(
  db: Firestore,
  conversationId: string,
  marker: ReadMarker,
): Promise<void> {
  const reference = doc(db, getConversationPath(conversationId), 'readMarkers', marker.id);
  return updateDoc(reference, { read_at: new Date(marker.read_at) });
}

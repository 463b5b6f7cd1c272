import type { User } from '@ayari/domain/accounts/documents';
import { isActive } from '@ayari/domain/accounts/profiles';
import type { ChatEvent, Conversation, Membership, Message } from '@ayari/domain/chat/documents';
import { getConversationPath, getMembershipId } from '@ayari/domain/chat/ids';
import { applyMessage } from '@ayari/domain/chat/memberships';
import { Refusal } from '@ayari/domain/errors';
import type { Firestore } from 'firebase-admin/firestore';
import { requireNotBlocked } from '../core/blocks';
import { getCollection } from '../core/collections';
import type { Transaction } from '../core/transaction';

export function getMessages(db: Firestore, conversationId: string) {
  return getCollection(db.doc(getConversationPath(conversationId)), 'messages');
}

export function getReadMarkers(db: Firestore, conversationId: string) {
  return getCollection(db.doc(getConversationPath(conversationId)), 'readMarkers');
}

/** A missing, suspended or blocking user gets the same refusal, so that none can be told apart. */
export async function getReachableUser(tx: Transaction, actor: User, uid: string): Promise<User> {
  const user = await tx.find('users', uid);
  if (!user || !isActive(user)) throw new Refusal('unavailable');
  await requireNotBlocked(tx, actor.id, uid);
  return user;
}

export function buildConversation(
  tx: Transaction,
  fields: Pick<Conversation, 'id' | 'kind' | 'name' | 'member_ids' | 'admin_id'>,
): Conversation {
  return { ...fields, ride_id: null, rental_id: null, trip: null, created_at: tx.nowMs };
}

/** The message trigger carries the event to the memberships that already exist. */
export function postEvent(
  tx: Transaction,
  conversationId: string,
  sender: User,
  event: ChatEvent,
): Message {
  const message: Message = {
    id: tx.createId('messages'),
    sender_id: sender.id,
    sender_name: sender.deleted_at ? '' : sender.display_name,
    text: '',
    photo_url: null,
    event,
    // Firestore dates the members' messages, so a clock port that runs ahead must not reorder them.
    created_at: Math.min(tx.nowMs, Date.now()),
  };
  tx.write(getMessages(tx.server.db, conversationId).doc(message.id), message);
  return message;
}

/** `peer` is the other member of a direct conversation. */
export function buildMembership(conversation: Conversation, uid: string, peer?: User): Membership {
  return {
    id: getMembershipId(conversation.id, uid),
    user_id: uid,
    conversation_id: conversation.id,
    kind: conversation.kind,
    title: peer?.display_name ?? conversation.name,
    photo_url: peer?.photo_url ?? null,
    peer_id: peer?.id ?? null,
    last_message: null,
    unread_times_ms: [],
    has_unread: false,
    read_at: 0,
    is_muted: false,
    active_at: null,
  };
}

/** Stores a membership and its read marker. Whatever precedes `firstMessage` counts as read. */
export function createMembership(
  tx: Transaction,
  membership: Membership,
  firstMessage?: Message,
): void {
  const stored = firstMessage
    ? applyMessage({ ...membership, read_at: firstMessage.created_at - 1 }, firstMessage)
    : membership;
  const marker = { id: stored.user_id, read_at: stored.read_at };
  tx.set('memberships', stored);
  tx.write(getReadMarkers(tx.server.db, stored.conversation_id).doc(marker.id), marker);
}

/** Removing the last member deletes the conversation. */
export function removeMember(tx: Transaction, conversation: Conversation, uid: string): void {
  const memberIds = conversation.member_ids.filter((memberId) => memberId !== uid);
  if (memberIds.length === 0) tx.delete('conversations', conversation.id);
  else tx.set('conversations', { ...conversation, member_ids: memberIds });
  tx.delete('memberships', getMembershipId(conversation.id, uid));
  tx.write(getReadMarkers(tx.server.db, conversation.id).doc(uid), undefined);
}

import type { Conversation, Message } from '@ayari/domain/chat/documents';
import { getMembershipId } from '@ayari/domain/chat/ids';
import { applyMessage, applyMessageDeletion } from '@ayari/domain/chat/memberships';
import { getCollection } from '../core/collections';
import type { Trigger } from '../core/feature';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';
import { detachPhotos, retainPhotos } from '../photos/attachments';
import { getMessages } from './conversations';
import { updateMembership } from './memberships';
import { pushMessage } from './messagePush';

/** In a direct conversation the rules have already refused a message across a block. */
async function listRecipientIds(
  { db }: Server,
  conversation: Conversation,
  message: Message,
): Promise<string[]> {
  if (conversation.kind === 'direct' || message.event) return conversation.member_ids;
  const blockLists = await db
    .collection('blockLists')
    .where('blocked_ids', 'array-contains', message.sender_id)
    .select()
    .get();
  const blockerIds = new Set(blockLists.docs.map((snapshot) => snapshot.id));
  return conversation.member_ids.filter((uid) => !blockerIds.has(uid));
}

async function deliverToMember(server: Server, membershipId: string, message: Message) {
  // A repeated event changes nothing, so it sends no second push.
  const changed = await updateMembership(server, membershipId, (membership) =>
    applyMessage(membership, message),
  );
  if (!changed || changed.is_muted || message.event) return;
  if (changed.unread_times_ms.includes(message.created_at))
    await pushMessage(server, changed, message);
}

async function deliverMessage(server: Server, conversation: Conversation, message: Message) {
  const uids = await listRecipientIds(server, conversation, message);
  await Promise.all(
    uids.map((uid) => deliverToMember(server, getMembershipId(conversation.id, uid), message)),
  );
}

async function retractMessage(server: Server, conversation: Conversation, message: Message) {
  await Promise.all(
    conversation.member_ids.map((uid) =>
      updateMembership(server, getMembershipId(conversation.id, uid), (membership) =>
        applyMessageDeletion(membership, message),
      ),
    ),
  );
}

/** Events arrive out of order, so this acts on the stored message, and returns it. */
function syncPhotoAttachment(server: Server, conversationId: string, message: Message) {
  const reference = getMessages(server.db, conversationId).doc(message.id);
  return runTransaction(server, async (tx) => {
    const stored = await tx.read(reference);
    // The rules have checked that the sender uploaded the photo.
    if (stored) await retainPhotos(tx, reference.path, [stored.photo_url]);
    else await detachPhotos(tx, reference.path, [message.photo_url]);
    return stored;
  });
}

/** Carries a new message, or a moderator's deletion of one, to its photo and the chat lists. */
export const propagateMessage: Trigger<Message> = {
  document: 'conversations/{conversationId}/messages/{messageId}',
  async handle(server, { params: { conversationId }, before, after }) {
    const message = after ?? before;
    if (!conversationId || !message || (before && after)) return;
    const stored = await syncPhotoAttachment(server, conversationId, message);
    const conversation = (
      await getCollection(server.db, 'conversations').doc(conversationId).get()
    ).data();
    if (!conversation) return;
    if (stored) await deliverMessage(server, conversation, stored);
    else await retractMessage(server, conversation, message);
  },
};

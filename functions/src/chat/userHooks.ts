import type { PersonSummary, User } from '@ayari/domain/accounts/documents';
import type { Conversation } from '@ayari/domain/chat/documents';
import { getCollection, scanDocuments, updateMatches } from '../core/collections';
import type { Server } from '../core/server';
import { runTransaction, type Transaction } from '../core/transaction';
import { removeMember } from './conversations';
import { releaseAdminRole, withdrawMember } from './groupMembers';
import { updateMembership } from './memberships';

/** The fields of a message that name a person. */
const NAME_FIELDS = [
  { idField: 'sender_id', nameField: 'sender_name' },
  { idField: 'event.person.id', nameField: 'event.person.name' },
];

type ConversationUpdate = (
  tx: Transaction,
  conversation: Conversation,
  user: User,
) => Promise<unknown>;

async function updateConversations(server: Server, uid: string, update: ConversationUpdate) {
  const query = getCollection(server.db, 'memberships').where('user_id', '==', uid);
  for await (const membership of scanDocuments(query)) {
    await runTransaction(server, async (tx) => {
      const conversation = await tx.find('conversations', membership.conversation_id);
      if (conversation?.member_ids.includes(uid))
        await update(tx, conversation, await tx.get('users', uid));
    });
  }
}

async function leaveConversation(tx: Transaction, conversation: Conversation, user: User) {
  if (conversation.kind === 'group') await withdrawMember(tx, conversation, user);
  else removeMember(tx, conversation, user.id);
}

export async function refreshChatPeer(server: Server, person: PersonSummary): Promise<void> {
  const fields = { title: person.display_name, photo_url: person.photo_url };
  const query = getCollection(server.db, 'memberships').where('peer_id', '==', person.id);
  for await (const { id, title, photo_url } of scanDocuments(query)) {
    if (title === fields.title && photo_url === fields.photo_url) continue;
    await updateMembership(server, id, (membership) => ({ ...membership, ...fields }));
  }
}

/** A suspended admin cannot act, which would leave the group unmanaged. */
export function releaseAdminRoles(server: Server, uid: string): Promise<void> {
  return updateConversations(server, uid, releaseAdminRole);
}

/** Removes the user and their name. The other members keep every message. */
export async function eraseChatUser(server: Server, uid: string): Promise<void> {
  const messages = server.db.collectionGroup('messages');
  const memberships = server.db.collection('memberships');
  await updateConversations(server, uid, leaveConversation);
  await updateMatches(memberships.where('peer_id', '==', uid), {
    title: '',
    photo_url: null,
    peer_id: null,
  });
  for (const { idField, nameField } of NAME_FIELDS) {
    await updateMatches(messages.where(idField, '==', uid), { [nameField]: '' });
    await updateMatches(memberships.where(`last_message.${idField}`, '==', uid), {
      [`last_message.${nameField}`]: '',
    });
  }
}

import type { Conversation } from '@ayari/domain/chat/documents';
import { getDirectConversationId } from '@ayari/domain/chat/ids';
import { Refusal } from '@ayari/domain/errors';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { consumeDailyQuota } from '../core/usage';
import {
  buildConversation,
  buildMembership,
  createMembership,
  getReachableUser,
} from './conversations';

export function buildDirectConversation(
  tx: Transaction,
  uid: string,
  peerId: string,
): Conversation {
  return buildConversation(tx, {
    id: getDirectConversationId(uid, peerId),
    kind: 'direct',
    name: '',
    member_ids: [uid, peerId],
    admin_id: null,
  });
}

export const openDirectChat: Handler<'openDirectChat'> = async (tx, actor, { user_id }) => {
  if (user_id === actor.id) throw new Refusal('invalid_input', { field: 'user_id' });
  const conversation = buildDirectConversation(tx, actor.id, user_id);
  // An existing conversation opens despite a block: a refusal here would reveal the block.
  if (await tx.find('conversations', conversation.id)) return { conversation_id: conversation.id };

  const peer = await getReachableUser(tx, actor, user_id);
  await consumeDailyQuota(tx, actor.id, 'chats');
  tx.set('conversations', conversation);
  createMembership(tx, { ...buildMembership(conversation, actor.id, peer), active_at: tx.nowMs });
  createMembership(tx, buildMembership(conversation, peer.id, actor));
  return { conversation_id: conversation.id };
};

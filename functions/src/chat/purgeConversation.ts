import type { Conversation } from '@ayari/domain/chat/documents';
import type { Trigger } from '../core/feature';
import { getMessages } from './conversations';

/** Deletes the messages of a conversation whose last member has left. */
export const purgeConversation: Trigger<Conversation> = {
  document: 'conversations/{conversationId}',
  async handle({ db }, { before, after }) {
    if (before && !after) await db.recursiveDelete(getMessages(db, before.id));
  },
};

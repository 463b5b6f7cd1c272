import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { LIMITS } from '../limits';
import { createLineSchema, idSchema } from '../schemas';

export const groupNameSchema = createLineSchema(1, LIMITS.groupNameLength);

// The handlers check the upper bound, so that their refusal can name the limit.
const userIdsSchema = z.array(idSchema).min(1);
const conversationKey = { conversation_id: idSchema };
const memberKey = { ...conversationKey, user_id: idSchema };

export const chatContract = {
  openDirectChat: defineCallable('command', { user_id: idSchema }, conversationKey),
  setChatMuted: defineCallable('command', { ...conversationKey, is_muted: z.boolean() }, {}),
  createGroup: defineCallable(
    'command',
    { name: groupNameSchema, user_ids: userIdsSchema },
    conversationKey,
  ),
  renameGroup: defineCallable('command', { ...conversationKey, name: groupNameSchema }, {}),
  addGroupMembers: defineCallable('command', { ...conversationKey, user_ids: userIdsSchema }, {}),
  removeGroupMember: defineCallable('command', memberKey, {}),
  setGroupAdmin: defineCallable('command', memberKey, {}),
  leaveGroup: defineCallable('command', conversationKey, {}),
};

export type ChatRefusalCode = 'not_group_admin' | 'group_full';

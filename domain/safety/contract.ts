import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { LIMITS } from '../limits';
import { USER_REPORT_CATEGORIES } from '../moderation/documents';
import { phoneSchema } from '../phones/parsePhone';
import { createLineSchema, createTextSchema, idSchema } from '../schemas';

export const safetyContract = {
  addTrustedContact: defineCallable(
    'command',
    { name: createLineSchema(1, LIMITS.nameLength), phone: phoneSchema },
    {},
  ),
  removeTrustedContact: defineCallable('command', { phone: phoneSchema }, {}),
  blockUser: defineCallable('command', { user_id: idSchema }, {}),
  unblockUser: defineCallable('command', { user_id: idSchema }, {}),
  reportUser: defineCallable(
    'command',
    {
      user_id: idSchema,
      conversation_id: idSchema.nullable(),
      message_id: idSchema.nullable(),
      category: z.enum(USER_REPORT_CATEGORIES),
      details: createTextSchema(0, LIMITS.reportLength),
      also_block: z.boolean(),
    },
    { report_id: idSchema },
  ),
};

export type SafetyRefusalCode =
  'contact_exists' | 'contact_is_own_number' | 'too_many_contacts' | 'too_many_blocks';

import type { NoticeDefinition } from '../notices/definition';

export const MODERATION_NOTICES = {} satisfies Record<string, NoticeDefinition>;

import type { NoticeDefinition } from '../notices/definition';

export const CHAT_NOTICES = {} satisfies Record<string, NoticeDefinition>;

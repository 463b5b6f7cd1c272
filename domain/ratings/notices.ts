import type { NoticeDefinition } from '../notices/definition';

export const RATING_NOTICES = {} satisfies Record<string, NoticeDefinition>;

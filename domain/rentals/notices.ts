import type { NoticeDefinition } from '../notices/definition';

export const RENTAL_NOTICES = {} satisfies Record<string, NoticeDefinition>;

import type { NoticeDefinition } from '../notices/definition';

export const RIDE_NOTICES = {} satisfies Record<string, NoticeDefinition>;

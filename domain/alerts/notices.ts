import type { NoticeDefinition } from '../notices/definition';

export const ALERT_NOTICES = {} satisfies Record<string, NoticeDefinition>;

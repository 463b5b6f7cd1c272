import type { NoticeDefinition } from '../notices/definition';

export const WALLET_NOTICES = {} satisfies Record<string, NoticeDefinition>;

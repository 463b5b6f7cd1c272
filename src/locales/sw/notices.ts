import type { Translation } from '@ayari/domain/languages';
import type { notices as english } from '../en/notices';

export const notices: Translation<typeof english> = {};

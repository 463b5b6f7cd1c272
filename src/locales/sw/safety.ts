import type { Translation } from '@ayari/domain/languages';
import type { safety as english } from '../en/safety';

export const safety: Translation<typeof english> = {};

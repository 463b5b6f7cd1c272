import type { Translation } from '@ayari/domain/languages';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {};

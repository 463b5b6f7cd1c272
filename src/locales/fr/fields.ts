import type { Translation } from '@ayari/domain/languages';
import type { fields as english } from '../en/fields';

export const fields: Translation<typeof english> = {};

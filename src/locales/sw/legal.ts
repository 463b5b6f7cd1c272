import type { Translation } from '@ayari/domain/languages';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {};

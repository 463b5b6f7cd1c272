import type { Translation } from '@ayari/domain/languages';
import type { towns as english } from '../en/towns';

export const towns: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {};

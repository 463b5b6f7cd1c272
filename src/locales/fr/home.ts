import type { Translation } from '@ayari/domain/languages';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {};

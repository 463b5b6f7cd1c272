import type { Translation } from '@ayari/domain/languages';
import type { chat as english } from '../en/chat';

export const chat: Translation<typeof english> = {};

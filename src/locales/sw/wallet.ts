import type { Translation } from '@ayari/domain/languages';
import type { wallet as english } from '../en/wallet';

export const wallet: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { offer as english } from '../en/offer';

export const offer: Translation<typeof english> = {};

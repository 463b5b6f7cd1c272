import type { Translation } from '@ayari/domain/languages';
import type { rides as english } from '../en/rides';

export const rides: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { rentals as english } from '../en/rentals';

export const rentals: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { cars as english } from '../en/cars';

export const cars: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { trips as english } from '../en/trips';

export const trips: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { booking as english } from '../en/booking';

export const booking: Translation<typeof english> = {};

import type { Translation } from '@ayari/domain/languages';
import type { photos as english } from '../en/photos';

export const photos: Translation<typeof english> = {};

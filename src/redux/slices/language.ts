import type { Language } from '@ayari/domain/languages';
import { defineStoredValue } from '../storedValues';

/** `null` follows the phone's language. */
export const chosenLanguage = defineStoredValue<Language | null>('language', null, 'device');

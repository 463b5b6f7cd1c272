import { LANGUAGES, type Language } from '@ayari/domain/languages';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n } from '../locales/i18n';
import { chosenLanguage } from '../redux/slices/language';
import { useStoredValue } from './useStoredValue';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Shows the app in the user's choice of language, or else in the first of the phone's that it has. */
export function useLanguagePreference(): void {
  const [choice] = useStoredValue(chosenLanguage);
  const deviceCodes = useLocales().map((locale) => locale.languageCode);
  const language = choice ?? deviceCodes.find(isLanguage) ?? 'en';
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}

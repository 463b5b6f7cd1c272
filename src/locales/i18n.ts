// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { english } from './english';
import { french } from './french';
import { swahili } from './swahili';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: english, fr: french, sw: swahili },
  initAsync: false,
  showSupportNotice: false,
  // React renders values as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

if (Platform.OS === 'web') {
  // Screen readers choose their voice from the document's language.
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
}

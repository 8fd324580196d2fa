import type { InitOptions } from 'i18next';
import { LANGUAGES, type Language } from '@/domain/kinds';
import { strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    fallbackNS: 'common';
    resources: { [Namespace in keyof typeof strings]: (typeof strings)[Namespace]['en'] };
  }
}

const stringsIn = (language: Language) =>
  Object.fromEntries(Object.entries(strings).map(([namespace, both]) => [namespace, both[language]]));

export const translationOptions = (lng: Language): InitOptions => ({
  lng,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, stringsIn(language)])),
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // Strings are drawn as Text, never as markup.
  interpolation: { escapeValue: false },
});

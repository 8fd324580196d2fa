// Hermes has no Intl.PluralRules, and Arabic has six plural forms.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useSettings } from '../settings';
import { translationOptions } from './options';

void i18next.use(initReactI18next).init(translationOptions(useSettings.getState().language));

useSettings.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});

import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Values are shown as plain text; code that builds HTML escapes the translated string.
  interpolation: { escapeValue: false },
  initAsync: false,
});

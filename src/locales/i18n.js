import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en.json';
import billing from './parts/billing.json';
import sync from './parts/sync.json';
import backup from './parts/backup.json';
import reminders from './parts/reminders.json';
import widgets from './parts/widgets.json';
import people from './parts/people.json';
import editor from './parts/editor.json';
import documents from './parts/documents.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Values are shown as plain text; code that builds HTML escapes the translated string.
  interpolation: { escapeValue: false },
  initAsync: false,
});
for (const part of [billing, sync, backup, reminders, widgets, people, editor, documents])
  i18n.addResourceBundle('en', 'translation', part, true);

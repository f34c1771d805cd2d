import fs from 'node:fs';
import path from 'node:path';
import en from '../../src/locales/en.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
// i18next appends a context, a plural form or both to a key.
const KEY_SUFFIX = /_[^.]*$/;
// These codes are handled in code, or have a screen of their own, so no message shows them.
const UNTRANSLATED_ERROR_CODES = ['backupCancelled', 'databaseNewer', 'syncAccountChanged', 'syncTurnedOff'];

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

const source = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

const findCaptures = (pattern) => [...new Set([...source.matchAll(pattern)].map((match) => match[1]))];

const keys = listKeys(en);
const sectionNames = Object.keys(en).join('|');
const literalKeys = findCaptures(new RegExp(`'((?:${sectionNames})\\.[\\w.]+)'`, 'g'));
const keyTemplates = findCaptures(new RegExp(`\`((?:${sectionNames})\\.[^\`]+)\``, 'g'));

const isSameOrChild = (key, parentKey) =>
  key === parentKey || key.startsWith(`${parentKey}.`) || key.startsWith(`${parentKey}_`);

/** Whether a literal or a template in the source can produce `key`. An error key needs its code in the source. */
function isReferenced(key) {
  const baseKey = key.replace(KEY_SUFFIX, '');
  if (literalKeys.some((literalKey) => isSameOrChild(key, literalKey))) return true;
  if (key.startsWith('errors.')) return source.includes(`'${baseKey.slice('errors.'.length)}'`);
  return keyTemplates.some((template) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '.+')}($|[._])`).test(key));
}

test('every literal key in the source has a string', () => {
  const missingKeys = literalKeys.filter((literalKey) => !keys.some((key) => isSameOrChild(key, literalKey)));

  expect(missingKeys).toEqual([]);
});

test('every error code in the source has a message', () => {
  const errorCodes = findCaptures(/(?:\bcode: |[eE]rrorCode: |(?:create|to)\w+Error\()'([a-z]\w+)'/g);
  const missingCodes = errorCodes
    .filter((code) => !UNTRANSLATED_ERROR_CODES.includes(code))
    .filter((code) => !keys.some((key) => isSameOrChild(key, `errors.${code}`)));

  expect(missingCodes).toEqual([]);
});

test('every string is referenced in the source', () => {
  expect(keys.filter((key) => !isReferenced(key))).toEqual([]);
});

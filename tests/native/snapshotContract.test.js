import fs from 'node:fs';
import path from 'node:path';
import { parseLink } from '../../src/domain/links';
import { i18n } from '../../src/locales/i18n';
import { createTestContext, createTestEntry } from '../support/testContext';

// No compiler or simulator runs the Swift here, so these tests compare its source with what JavaScript writes.

function readSource(relativePath) {
  return fs.readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');
}

const SWIFT_SOURCE = [
  'targets/widget/WidgetSnapshot.swift',
  'targets/widget/_shared/SharedStorage.swift',
  'plugins/intents/ShortcutSnapshot.swift',
]
  .map(readSource)
  .join('\n');

/** Returns the type of each stored property of a Swift struct, keyed by name. */
function getSwiftProperties(structName) {
  const [body] = SWIFT_SOURCE.match(new RegExp(`struct ${structName}: Decodable.*?\\n}`, 's'));
  return Object.fromEntries(Array.from(body.matchAll(/^ {2}let (\w+): (\S+)$/gm), ([, name, type]) => [name, type]));
}

/** Returns the paths at which `value` differs from what JSONDecoder requires of `swiftType`, or has surplus keys. */
function findMismatches(value, swiftType, valuePath = swiftType) {
  if (swiftType.endsWith('?')) return value === null ? [] : findMismatches(value, swiftType.slice(0, -1), valuePath);
  if (swiftType === 'String') return typeof value === 'string' ? [] : [valuePath];
  if (swiftType === 'Int') return Number.isInteger(value) ? [] : [valuePath];
  if (swiftType.startsWith('['))
    return value.flatMap((item) => findMismatches(item, swiftType.slice(1, -1), valuePath));

  const properties = getSwiftProperties(swiftType);
  return Object.keys({ ...properties, ...value }).flatMap((key) =>
    key in properties && key in value
      ? findMismatches(value[key], properties[key], `${valuePath}.${key}`)
      : [`${valuePath}.${key}`],
  );
}

async function createPublishedContext() {
  const appContext = await createTestContext();
  await createTestEntry(appContext, { title: '', dueOn: '2027-01-17' });
  await createTestEntry(appContext, { kind: 'item', title: 'Ladder', dueOn: '2027-01-17' });
  await createTestEntry(appContext, { dueOn: null });
  await appContext.reconcileDerivedState();
  return appContext;
}

test('the widget snapshot has the keys and types that Swift decodes', async () => {
  const snapshot = (await createPublishedContext()).widgets.getSnapshot();

  expect(snapshot.entries).toHaveLength(2);
  expect(findMismatches(snapshot, 'WidgetSnapshot')).toEqual([]);
});

test('the shortcut snapshot has the keys and types that Swift decodes', async () => {
  const snapshot = (await createPublishedContext()).shortcuts.getSnapshot();

  expect(snapshot.entries).toHaveLength(3);
  expect(findMismatches(snapshot, 'ShortcutSnapshot')).toEqual([]);
});

test('the comparison reports a renamed key', () => {
  expect(findMismatches({ id: '1', title: 'Sam' }, 'ShortcutPerson')).toEqual([
    'ShortcutPerson.name',
    'ShortcutPerson.title',
  ]);
});

test.each([
  ['group.app.lendkeep', 'src/adapters/widgets.js', 'targets/widget/_shared/SharedStorage.swift'],
  ['widgetSnapshot', 'src/adapters/widgets.js', 'targets/widget/WidgetSnapshot.swift'],
  ['app.lendkeep.shortcuts', 'src/adapters/shortcuts.js', 'plugins/intents/ShortcutSnapshot.swift'],
  ['shortcutSnapshot', 'src/adapters/shortcuts.js', 'plugins/intents/ShortcutSnapshot.swift'],
  ['pendingLink', 'src/adapters/shortcuts.js', 'plugins/intents/PendingLink.swift'],
  [
    'ReminderActions',
    'modules/reminder-actions/ios/ReminderActionQueue.swift',
    'targets/widget/_shared/SharedStorage.swift',
  ],
])('the writer and the reader share the storage name %s', (name, ...filePaths) => {
  const filesWithName = filePaths.filter((filePath) => new RegExp(`['"]${name}['"]`).test(readSource(filePath)));

  expect(filesWithName).toEqual(filePaths);
});

test.each(['QuickAddIntent', 'OverdueEntriesIntent', 'PersonBalanceIntent'])('%s requires authentication', (name) => {
  expect(readSource(`plugins/intents/${name}.swift`)).toContain('IntentAuthenticationPolicy = .requiresAuthentication');
});

test('the Swift widgets use the same words as the Android widgets', () => {
  const source = readSource('targets/widget/CountsWidget.swift') + readSource('targets/widget/NextDueWidget.swift');
  const { counts, nextDue } = i18n.t('widgets', { returnObjects: true });
  const { summary, ...countsTexts } = counts;

  const missingTexts = Object.values(countsTexts)
    .concat(Object.values(nextDue))
    .filter((text) => !source.includes(`"${text}"`));

  expect(missingTexts).toEqual([]);
});

test('every link of the Android shortcuts parses', () => {
  const urls = readSource('plugins/androidResources/xml/shortcuts.xml').match(/lendkeep:[^"]*/g);

  const actions = urls.map((url) => parseLink(url, { today: '2027-01-10', defaultCurrency: 'EUR' }).action);

  expect(actions).toEqual(['home', 'add', 'overdue', 'balance']);
});

import { randomUUID } from 'node:crypto';
import { createFakeActionQueue } from '../../dev/fakes/actionQueue';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeContacts } from '../../dev/fakes/contacts';
import { createFakeFiles } from '../../dev/fakes/files';
import { createFakeImages } from '../../dev/fakes/images';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { createFakePrinter } from '../../dev/fakes/printer';
import { createFakeSharing } from '../../dev/fakes/sharing';
import { createFakeShortcuts } from '../../dev/fakes/shortcuts';
import { createFakeSyncStore } from '../../dev/fakes/syncStore';
import { createFakeWidgets } from '../../dev/fakes/widgets';
import { createAppContext } from '../../src/services/appContext';
import { createEntry } from '../../src/services/entries';
import { getPersonSuggestions } from '../../src/services/personSearch';
import { recordRepayment } from '../../src/services/repayments';
import { updateSettings } from '../../src/services/settings';
import { getToday } from '../../src/services/today';
import { openSqlConnection } from './sqlConnection';

const TEST_LOCALE = { languageTag: 'en-GB', regionCode: 'IE', currencyCode: 'EUR', uses24HourClock: true };

/**
 * Returns an app context on an empty SQLite database with every fake. It is Sunday 10 January 2027, 13:00 in Berlin.
 * `overrides` replaces adapters; `isPro` lifts the free-tier limits.
 */
export async function createTestContext({ isPro = false, ...overrides } = {}) {
  const connection = overrides.connection ?? (await openSqlConnection());
  const files = overrides.files ?? createFakeFiles();
  const appContext = createAppContext({
    connection,
    openConnection: async () => connection,
    createId: randomUUID,
    clock: createFakeClock(),
    getLocale: () => TEST_LOCALE,
    files,
    sharing: createFakeSharing(files),
    printer: createFakePrinter(files),
    images: createFakeImages(files),
    contacts: createFakeContacts(),
    notifications: createFakeNotifications(),
    actionQueue: createFakeActionQueue(),
    widgets: createFakeWidgets(),
    shortcuts: createFakeShortcuts(),
    billing: createFakeBilling({ ownsPro: isPro }),
    syncStore: createFakeSyncStore(),
    ...overrides,
  });
  if (isPro) await updateSettings(appContext, { isPro });
  return appContext;
}

/** Creates 50.00 EUR lent to `personName`, who is reused if stored. `fields` override the entry's. */
export async function createTestEntry(appContext, { personName = 'Sam', ...fields } = {}) {
  const people = await getPersonSuggestions(appContext, personName);
  const person = people.find(({ name }) => name === personName) ?? { name: personName };
  const defaults = { direction: 'lent', kind: 'money', title: 'Concert tickets', amountMinor: 5000, currency: 'EUR' };
  const { entry } = await createEntry(appContext, { person, ...defaults, ...fields });
  return entry;
}

/** Records a payment, dated today unless `fields` has `paidOn`, and returns its id. */
export async function createTestRepayment(appContext, entry, amountMinor, fields = {}) {
  const input = { entryId: entry.id, amountMinor, paidOn: getToday(appContext), ...fields };
  const { repaymentId } = await recordRepayment(appContext, input);
  return repaymentId;
}

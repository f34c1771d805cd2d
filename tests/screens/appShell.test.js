import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { insertGeneratedLedger } from '../../dev/scenarios/generatedLedger';
import { completeEntry } from '../../src/services/entries';
import { getSettings } from '../../src/services/settings';
import { fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { openSqlConnection } from '../support/sqlConnection';
import { createTestContext, createTestEntry } from '../support/testContext';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.2.3' } } }));

afterEach(() => jest.restoreAllMocks());

describe('recovery', () => {
  test('starts after a retry when the database failed to open', async () => {
    const connection = await openSqlConnection();
    const openConnection = jest.fn().mockRejectedValue(new Error('disk I/O error'));
    await renderApp(await createTestContext({ openConnection }));
    expect(screen.getByText('Your records couldn’t be opened')).toBeOnTheScreen();

    openConnection.mockResolvedValue(connection);
    await pressControl('Try again');

    expect(screen.getByText('Nothing open')).toBeOnTheScreen();
  });

  test('asks for an update when the database has a newer schema', async () => {
    const connection = await openSqlConnection();
    await connection.execAsync('PRAGMA user_version = 99');

    await renderApp(await createTestContext({ connection }));

    expect(screen.getByText('Please update Lendkeep')).toBeOnTheScreen();
  });

  test('shows the recovery screen after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const appContext = await createTestContext();
    await createTestEntry(appContext);
    await appContext.connection.runAsync("UPDATE entries SET currency = '???'");

    await renderApp(appContext);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('loads a list after a retry when its read failed', async () => {
    const appContext = await createTestContext();
    await renderApp(appContext);
    jest.spyOn(appContext.connection, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('Completed', 'tab');

    await pressControl('Try again');

    expect(screen.getByText('Nothing completed yet')).toBeOnTheScreen();
  });
});

describe('Completed', () => {
  async function openArchive() {
    const appContext = await createTestContext();
    const completionTimesByTitle = { Tent: '2026-12-31T22:30:00Z', Drill: '2026-12-31T23:30:00Z' };
    for (const [title, completedAt] of Object.entries(completionTimesByTitle)) {
      appContext.clock.setNow(completedAt);
      await completeEntry(appContext, (await createTestEntry(appContext, { kind: 'item', title })).id);
    }
    await renderApp(appContext);
    await pressControl('Completed', 'tab');
  }

  test('groups entries by the local month of completion, latest first', async () => {
    await openArchive();

    const texts = screen.getAllByText(/^(\w+ 202\d|Tent|Drill)$/).map((text) => text.props.children);
    expect(texts).toEqual(['January 2027', 'Drill', 'December 2026', 'Tent']);
  });

  test('filters by the search text', async () => {
    await openArchive();

    await fillField('Search names, titles, notes', 'tent');

    expect(screen.getAllByRole('button', { name: /to Sam/ })).toEqual([screen.getByRole('button', { name: /Tent/ })]);
  });

  test('loads more entries at the end of the list', async () => {
    const appContext = await createTestContext();
    await insertGeneratedLedger(appContext, { entryCount: 100, openCount: 0 });
    await renderApp(appContext);
    await pressControl('Completed', 'tab');
    const getList = () => screen.UNSAFE_getByType(FlashList);

    await runAndSettle(() => getList().props.onEndReached());

    expect(getList().props.data.filter((item) => !item.month)).toHaveLength(80);
  });
});

describe('Settings', () => {
  let appContext;

  beforeEach(async () => {
    appContext = await createTestContext();
    await renderApp(appContext);
    await pressControl('Settings', 'tab');
  });

  test('gives Quick Add the chosen default currency', async () => {
    await pressControl('Currency, EUR');
    await fillField('Search by code or name', 'gbp');
    await pressControl(/^GBP/, 'radio');

    await pressControl('Quick Add');

    expect(screen.getByRole('button', { name: 'Currency, GBP' })).toBeOnTheScreen();
  });

  test('stores the default reminder time', async () => {
    await pressControl('Reminder time, 09:00');
    await fillField('Time (HH:mm)', '18:30');
    await pressControl('Done');

    expect(await getSettings(appContext)).toMatchObject({ defaultReminderTime: '18:30' });
  });

  test('shows the version in About', async () => {
    await pressControl('About');

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });
});

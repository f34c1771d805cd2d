import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import EntryRow from '../../src/screens/shared/EntryRow';
import { getEntryDetail } from '../../src/services/entryQueries';
import { failStatements } from '../support/failingWrites';
import { advanceTimers, emitAppState, fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

const LADDER = { personName: 'Priya', direction: 'borrowed', kind: 'item', title: 'Ladder' };

let appContext;

async function renderHome(...entryFields) {
  appContext = await createTestContext();
  const entries = [];
  for (const fields of entryFields)
    entries.push(await createTestEntry(appContext, { lentOn: '2027-01-01', ...fields }));
  await renderApp(appContext);
  return entries;
}

const getRow = (name) => screen.getByRole('button', { name });
const queryRow = (name) => screen.queryByRole('button', { name });
const longPressRow = (name) => runAndSettle(() => void fireEvent(getRow(name), 'longPress'));

describe('totals and filters', () => {
  test('shows gross totals per direction and currency, with item counts', async () => {
    await renderHome({}, { amountMinor: 4500, currency: 'JPY' }, { direction: 'borrowed', amountMinor: 1000 }, LADDER);

    expect(screen.getByLabelText('Owed to me 50.00 EUR, 4,500 JPY')).toBeOnTheScreen();
    expect(screen.getByLabelText('I owe 10.00 EUR, 1 item')).toBeOnTheScreen();
  });

  test('leads with the item count in a direction that has no money', async () => {
    await renderHome(LADDER);

    expect(screen.getByLabelText('I owe 1 item')).toBeOnTheScreen();
  });

  test('filters the rows and not the totals', async () => {
    await renderHome({}, LADDER);

    await pressControl('Borrowed', 'radio');

    expect(queryRow(/to Sam/)).toBeNull();
    expect(screen.getByLabelText('Owed to me 50.00 EUR')).toBeOnTheScreen();
  });

  test('opens Quick Add in the direction of an empty filter', async () => {
    await renderHome({});
    await pressControl('Borrowed', 'radio');

    await pressControl('Add');

    expect(screen.getByRole('radio', { name: 'I borrowed' })).toBeChecked();
  });

  test('hides every amount, from screen readers too', async () => {
    await renderHome({}, { amountMinor: 4500, currency: 'JPY' });

    await pressControl('Hide amounts');

    expect(screen.queryAllByText(/50\.00|4,500/)).toEqual([]);
    expect(screen.queryAllByLabelText(/50\.00|4,500/)).toEqual([]);
  });

  test('offers Show amounts after the last entry is completed', async () => {
    await renderHome(LADDER);
    await pressControl('Hide amounts');

    await longPressRow(/Ladder/);
    await pressControl('Mark returned');

    expect(screen.getByRole('button', { name: 'Show amounts' })).toBeOnTheScreen();
  });

  test('searches the notes of open entries', async () => {
    await renderHome({}, { ...LADDER, note: 'For the café ceiling' });
    await pressControl('Search');

    await fillField('Search names, titles, notes', 'CAFE');

    expect(screen.getAllByRole('button', { name: /^(Lent|Borrowed) / })).toEqual([getRow(/Ladder/)]);
  });

  test('says so when a search matches nothing', async () => {
    await renderHome({});
    await pressControl('Search');

    await fillField('Search names, titles, notes', 'canoe');

    expect(screen.getByText('No person, title or note here contains “canoe”.')).toBeOnTheScreen();
  });
});

describe('due groups', () => {
  test('regroups at midnight', async () => {
    await renderHome({ dueOn: '2027-01-10' });

    appContext.clock.setNow('2027-01-10T23:00:00Z');
    await advanceTimers(60_000);

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('regroups on foreground after a time zone change', async () => {
    await renderHome({ dueOn: '2027-01-11' });

    appContext.clock.setTimeZone('Pacific/Auckland');
    await emitAppState('active');

    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  test('returns an item in two gestures from a swipe', async () => {
    await renderHome(LADDER);

    await runAndSettle(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpenStartDrag());
    await pressControl('Mark returned');

    expect(screen.getByText('Nothing open')).toBeOnTheScreen();
  });

  test('returns an item through an accessibility action', async () => {
    await renderHome(LADDER);

    await runAndSettle(() =>
      fireEvent(getRow(/Ladder/), 'accessibilityAction', { nativeEvent: { actionName: 'complete' } }),
    );

    expect(screen.getByText('Nothing open')).toBeOnTheScreen();
  });

  test('opens a prefilled repayment from a long press', async () => {
    await renderHome({});

    await longPressRow(/to Sam/);
    await pressControl('Record repayment');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50.00');
  });

  test('opens a message from a long press', async () => {
    await renderHome({});

    await longPressRow(/to Sam/);
    await pressControl('Message');

    expect(screen.getByRole('heading', { name: 'Message to Sam' })).toBeOnTheScreen();
  });

  test.each([
    ['today for an overdue entry', '2027-01-03', 'More time', '2027-01-17'],
    ['the due date for an upcoming entry', '2027-01-15', 'More time', '2027-01-22'],
    ['today for an undated entry', null, 'Set date', '2027-01-17'],
  ])('counts a week from %s', async (_description, dueOn, actionLabel, expected) => {
    const [entry] = await renderHome({ dueOn });

    await longPressRow(/to Sam/);
    await pressControl(actionLabel);
    await pressControl(/^1 week/);

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ dueOn: expected });
  });

  test('reports a failed action and keeps the row', async () => {
    await renderHome(LADDER);
    failStatements(appContext, 'UPDATE entries');

    await longPressRow(/Ladder/);
    await pressControl('Mark returned');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(getRow(/Ladder/)).toBeOnTheScreen();
  });
});

describe('snackbar', () => {
  async function returnLadder() {
    await renderHome(LADDER);
    await longPressRow(/Ladder/);
    await pressControl('Mark returned');
  }

  test('undoes a completion', async () => {
    await returnLadder();

    await pressControl('Undo');

    expect(getRow(/Ladder/)).toBeOnTheScreen();
  });

  test('undoes a repayment', async () => {
    await renderHome({});
    await longPressRow(/to Sam/);
    await pressControl('Record repayment');
    await pressControl('Half · 25.00');
    await pressControl('Save repayment');

    await pressControl('Undo');

    expect(getRow(/^Lent 50.00 EUR/)).toBeOnTheScreen();
  });

  test('undoes a new due date together with its reminder plan', async () => {
    const [entry] = await renderHome({});
    await longPressRow(/to Sam/);
    await pressControl('Set date');
    await pressControl('Pick a date');
    await pressControl('2027-01-20');

    await pressControl('Undo');

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ dueOn: null, reminderPlan: 'none' });
  });

  test('is announced to screen readers', async () => {
    await returnLadder();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Ladder marked returned. Undo is available.',
    );
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('with isScreenReaderEnabled %s, leaves %i Undo buttons after 10 seconds', async (isEnabled, expectedCount) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);
    await returnLadder();

    await advanceTimers(10_000);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  });
});

test('re-renders only the row that a save changed', async () => {
  const [changedEntry] = await renderHome({ title: 'Lunch' }, { title: 'Taxi' }, LADDER);
  // React creates a new props object for each render of an element.
  const getRowProps = () => screen.UNSAFE_getAllByType(EntryRow).map((row) => row.props);
  const previousProps = getRowProps();

  await runAndSettle(() => createTestRepayment(appContext, changedEntry, 1000));

  const renderedRows = getRowProps().filter((props) => !previousProps.includes(props));
  expect(renderedRows.map((props) => props.entry.title)).toEqual(['Lunch']);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { getHomeData } from '../../src/services/entryQueries';
import { getUsage } from '../../src/services/freeTier';
import { failStatements } from '../support/failingWrites';
import { emitAppState, fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

let appContext;

async function openQuickAdd({ personNames = [], ...overrides } = {}) {
  appContext = await createTestContext({ isPro: true, ...overrides });
  for (const personName of personNames) await createTestEntry(appContext, { personName, lentOn: '2027-01-01' });
  await renderApp(appContext);
  await pressControl('Quick Add');
}

async function fillLoan(amountText = '20', name = 'Sam') {
  await fillField('Amount', amountText);
  await fillField('Find or add a person', name);
}

async function getOpenEntries() {
  return (await getHomeData(appContext)).entries;
}

test('saves 20 EUR to a recent person, due in a week, in four taps and two digits', async () => {
  await openQuickAdd({ personNames: ['Sam'] });

  await fillField('Amount', '20');
  await pressControl('Sam');
  await pressControl('1 week');
  await pressControl('Save');

  expect((await getOpenEntries())[0]).toMatchObject({
    personName: 'Sam',
    direction: 'lent',
    title: 'Money',
    amountMinor: 2000,
    currency: 'EUR',
    dueOn: '2027-01-17',
  });
});

test('focuses the amount, with a decimal keypad', async () => {
  await openQuickAdd();

  expect(screen.getByLabelText('Amount').props).toMatchObject({ autoFocus: true, inputMode: 'decimal' });
});

test('offers the last five people, latest first', async () => {
  await openQuickAdd({ personNames: ['Ana', 'Ben', 'Cem', 'Dev', 'Eva', 'Fay'] });

  const chips = screen.getAllByRole('button', { name: /^(Ana|Ben|Cem|Dev|Eva|Fay)$/, selected: false });
  expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual(['Fay', 'Eva', 'Dev', 'Cem', 'Ben']);
});

test('reads the entry back before saving', async () => {
  await openQuickAdd();

  await fillLoan('12,5', 'Tom & Jerry');
  await pressControl('I borrowed', 'radio');
  await pressControl('1 month');

  expect(screen.getByText('You borrowed 12.50 EUR from Tom & Jerry, due Wed 10 Feb')).toBeOnTheScreen();
});

test('saves an item', async () => {
  await openQuickAdd();

  await pressControl('Item', 'radio');
  await fillField('Item name', ' Ladder ');
  await fillField('Find or add a person', 'Priya');
  await pressControl('Save');

  expect(await getOpenEntries()).toMatchObject([{ kind: 'item', title: 'Ladder', amountMinor: null, currency: null }]);
});

test('uses the stored person whose name is typed without its accent', async () => {
  await openQuickAdd({ personNames: ['Zoë'] });

  await fillLoan('20', ' zoe ');
  await pressControl('Save');

  expect(await getUsage(appContext)).toEqual({ people: 1, openEntries: 2 });
});

test('adds a second person of the same name through the Add chip', async () => {
  await openQuickAdd({ personNames: ['Sam'] });

  await fillLoan('20', 'Sam');
  await pressControl('Add “Sam”');
  await pressControl('Save');

  expect(await getUsage(appContext)).toEqual({ people: 2, openEntries: 2 });
});

test('keeps the typed number when the currency changes', async () => {
  await openQuickAdd();
  await fillLoan('1500');

  await pressControl('Currency, EUR');
  await fillField('Search by code or name', 'yen');
  await pressControl('JPY, Yen', 'radio');

  expect(screen.getByText('You lent Sam 1,500 JPY')).toBeOnTheScreen();
});

test('reads amounts in the locale of the device', async () => {
  await openQuickAdd({ getLocale: () => ({ languageTag: 'de-DE', currencyCode: 'EUR' }) });

  await fillLoan('1.234,5');

  expect(screen.getByText('You lent Sam 1.234,50 EUR')).toBeOnTheScreen();
});

test('moves the date of the loan back to a past custom due date', async () => {
  await openQuickAdd();
  await fillLoan();

  await pressControl('Pick a date');
  await pressControl('2027-01-04');
  await pressControl('Save');

  expect(await getOpenEntries()).toMatchObject([{ lentOn: '2027-01-04', dueOn: '2027-01-04' }]);
});

test('counts a preset from the new day when the sheet stays open past midnight', async () => {
  await openQuickAdd();
  await fillLoan();
  await pressControl('1 week');

  appContext.clock.setNow('2027-01-11T08:00:00Z');
  await emitAppState('active');
  await pressControl('Save');

  expect(await getOpenEntries()).toMatchObject([{ lentOn: '2027-01-11', dueOn: '2027-01-18' }]);
});

test('names each missing field on Save', async () => {
  await openQuickAdd();

  await pressControl('Save');

  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a person or type a name.')).toBeOnTheScreen();
});

test('writes once on a double tap', async () => {
  await openQuickAdd();
  await fillLoan();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runAndSettle(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);

  expect(await getOpenEntries()).toHaveLength(1);
});

test('shows a failed write inline and keeps the input', async () => {
  await openQuickAdd();
  await fillLoan();
  failStatements(appContext, 'INSERT INTO entries');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
});

test('closes without a question when nothing was typed', async () => {
  await openQuickAdd();

  await pressControl('Close');

  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('keeps the input when the question before closing is declined', async () => {
  await openQuickAdd();
  await fillLoan();

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
});

test('closes when the input is discarded', async () => {
  await openQuickAdd();
  await fillLoan();

  await pressControl('Close');
  await pressControl('Discard');

  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('deletes the entry and its new person on Undo', async () => {
  await openQuickAdd();
  await fillLoan();
  await pressControl('Save');

  await pressControl('Undo');

  expect(await getUsage(appContext)).toEqual({ people: 0, openEntries: 0 });
});

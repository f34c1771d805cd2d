import { screen } from '@testing-library/react-native';
import { deleteEntry } from '../../src/services/entries';
import { getEntryDetail } from '../../src/services/entryQueries';
import { failStatements } from '../support/failingWrites';
import { advanceTimers, fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;
let entry;

async function openEntry({ repaidAmounts = [], ...fields } = {}) {
  appContext = await createTestContext();
  entry = await createTestEntry(appContext, { lentOn: '2027-01-01', ...fields });
  for (const amountMinor of repaidAmounts) await createTestRepayment(appContext, entry, amountMinor);
  await renderApp(appContext);
  await pressControl(/to Sam/);
}

const getStoredEntry = () => getEntryDetail(appContext, entry.id);

test('lists the balance after each repayment, latest first', async () => {
  await openEntry({ repaidAmounts: [1000, 1500] });

  expect(screen.getAllByText(/ left$/).map((text) => text.props.children)).toEqual(['25.00 left', '40.00 left']);
});

test('shows the quantity of an item with its title', async () => {
  await openEntry({ kind: 'item', title: 'Clamps', quantity: 3 });

  expect(screen.getByText('3 × Clamps')).toBeOnTheScreen();
});

test('saves the date and note of a repayment', async () => {
  await openEntry();
  await pressControl('Record repayment');

  await fillField('Amount', '5');
  await fillField('Note (optional)', 'Cash');
  await pressControl('Paid on, Today');
  await pressControl('2027-01-06');
  await pressControl('Save repayment');

  expect((await getStoredEntry()).repayments).toMatchObject([{ amountMinor: 500, paidOn: '2027-01-06', note: 'Cash' }]);
});

test('names the cause of an unreadable repayment amount', async () => {
  await openEntry();
  await pressControl('Record repayment');

  await fillField('Amount', '1.2345');
  await pressControl('Save repayment');

  expect(screen.getByText('That’s more decimals than EUR has.')).toBeOnTheScreen();
});

test('confirms a repayment that completes the entry', async () => {
  await openEntry();
  await pressControl('Record repayment');

  await pressControl('Save and complete');

  expect(screen.getByText('All paid back')).toBeOnTheScreen();
});

test('states the unpaid amount of an entry marked settled', async () => {
  await openEntry({ repaidAmounts: [2000] });

  await pressControl('Mark settled');

  expect(screen.getByText('Settled, 30.00 EUR not repaid')).toBeOnTheScreen();
});

test('restores the remaining balance on Reopen', async () => {
  await openEntry({ repaidAmounts: [2000] });
  await pressControl('Mark settled');

  await pressControl('Reopen');

  expect(await getStoredEntry()).toMatchObject({ status: 'open', remainingMinor: 3000 });
});

test('reopens a fully repaid entry by deleting its last repayment', async () => {
  await openEntry({ repaidAmounts: [2000] });
  await pressControl('Record repayment');
  await pressControl('Save and complete');
  await runAndSettle(() => advanceTimers(1000));

  await pressControl('Reopen');
  await pressControl('Delete repayment');

  expect(await getStoredEntry()).toMatchObject({ status: 'open', remainingMinor: 3000 });
});

test.each([
  ['Delete repayment', 5000],
  ['Cancel', 3000],
])('answering %s to deleting a repayment leaves %i remaining', async (answer, remainingMinor) => {
  await openEntry({ repaidAmounts: [2000] });

  await pressControl('Delete repayment of 20.00 EUR, Today');
  await pressControl(answer);

  expect(await getStoredEntry()).toMatchObject({ remainingMinor });
});

test('returns to Home after deleting the entry', async () => {
  await openEntry();

  await pressControl('More actions');
  await pressControl('Delete entry');
  await pressControl('Delete');

  expect(screen.getByText('Nothing open')).toBeOnTheScreen();
});

test('returns to the original entry when a duplicate is undone', async () => {
  await openEntry({ repaidAmounts: [2000] });
  await pressControl('Duplicate');

  await pressControl('Undo');

  expect(screen.getByText('20.00 of 50.00 EUR paid back')).toBeOnTheScreen();
});

test('shows a failed write inline', async () => {
  await openEntry();
  failStatements(appContext, 'UPDATE entries');

  await pressControl('Mark settled');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
});

test('shows a not-found state when the entry is deleted elsewhere', async () => {
  await openEntry();

  await runAndSettle(() => deleteEntry(appContext, entry.id));

  expect(screen.getByText('Entry not found')).toBeOnTheScreen();
});

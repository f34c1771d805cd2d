import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

const DINNER = { title: 'Dinner', amountMinor: 1200 };
const TAXI = { title: 'Taxi', amountMinor: 800 };
const COFFEE = { title: 'Coffee', amountMinor: 500, direction: 'borrowed' };

async function openSettleUp(entries = [DINNER, TAXI, COFFEE]) {
  const appContext = await createTestContext();
  for (const fields of entries) await createTestEntry(appContext, fields);
  await renderApp(appContext);
  await pressControl('People', 'tab');
  await pressControl(/^Sam,/);
  await pressControl('Settle up');
}

test('previews what a partial payment does to each entry', async () => {
  await openSettleUp();

  await fillField('Amount', '10');

  expect(screen.getByLabelText('Dinner, Lent, 5.00 offset · 7.00 paid, Will complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('Taxi, Lent, 3.00 paid, 5.00 left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Coffee, Borrowed, 5.00 offset, Will complete')).toBeOnTheScreen();
});

test('completes every entry with the offset and the suggested payment', async () => {
  await openSettleUp();

  await pressControl('Record payment');

  expect(screen.getByText('15.00 EUR recorded and 3 entries completed')).toBeOnTheScreen();
  expect(screen.getByText('Nothing is open between you.')).toBeOnTheScreen();
});

test('restores both directions on Undo', async () => {
  await openSettleUp();
  await pressControl('Record payment');

  await pressControl('Undo');

  expect(screen.getByText('20.00 EUR owed to me · I owe 5.00 EUR')).toBeOnTheScreen();
});

test('pays only the borrowed entry when the offset is declined', async () => {
  await openSettleUp();

  await pressControl('I pay', 'radio');
  await pressControl('Record payment');

  expect(screen.getByLabelText('20.00 EUR owed to me')).toBeOnTheScreen();
});

test('records only the offset when the amount is 0', async () => {
  await openSettleUp();

  await fillField('Amount', '0');
  await pressControl('Record offset');

  expect(screen.getByText('Offset recorded and 1 entry completed')).toBeOnTheScreen();
});

test('refuses a payment above the balance', async () => {
  await openSettleUp();

  await fillField('Amount', '15.01');

  expect(screen.getByText('That’s more than the 15.00 EUR remaining.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled();
});

test('replaces the typed amount with the balance of a newly selected currency', async () => {
  await openSettleUp([DINNER, { amountMinor: 4500, currency: 'JPY' }]);
  await fillField('Amount', '10');

  await pressControl('JPY');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4500');
});

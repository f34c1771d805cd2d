import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

beforeEach(() => Linking.addEventListener.mockClear());

async function renderLedger() {
  const appContext = await createTestContext();
  const entry = await createTestEntry(appContext, { personName: 'Sam Berg' });
  await renderApp(appContext);
  return { appContext, entry };
}

function emitUrlEvent(url) {
  const subscriptions = [...Linking.addEventListener.mock.calls];
  return runAndSettle(() => subscriptions.forEach(([, listener]) => listener({ url })));
}

async function countChangedRows({ database }) {
  return (await database.read((executor) => executor.getFirst('SELECT total_changes() AS rowCount'))).rowCount;
}

test('the link that launched the app opens its entry', async () => {
  const appContext = await createTestContext();
  const entry = await createTestEntry(appContext);
  Linking.getInitialURL.mockResolvedValueOnce(`lendkeep://entry?id=${entry.id}`);

  await renderApp(appContext);

  expect(screen.getByRole('button', { name: 'Record repayment' })).toBeOnTheScreen();
});

test('a Quick Add intent that ran before launch fills a form that saves as given', async () => {
  const appContext = await createTestContext();
  appContext.shortcuts.sendLink(
    'lendkeep://add?direction=borrowed&person=Priya&amount=20.5&currency=USD&due=2027-01-17',
  );
  await renderApp(appContext);

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Borrowed 20.50 USD from Priya, Due Sun 17 Jan' })).toBeOnTheScreen();
});

test('a Quick Add link opens the form and writes nothing', async () => {
  const { appContext } = await renderLedger();
  const changedRowCount = await countChangedRows(appContext);

  await emitUrlEvent('lendkeep://add?person=Priya&item=Ladder');

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Ladder');
  expect(await countChangedRows(appContext)).toBe(changedRowCount);
});

test('the overdue link returns to Home from another screen', async () => {
  const { entry } = await renderLedger();
  await emitUrlEvent(`lendkeep://entry?id=${entry.id}`);
  expect(screen.queryByLabelText('Owed to me 50.00 EUR')).not.toBeOnTheScreen();

  await emitUrlEvent('lendkeep://overdue');

  expect(screen.getByLabelText('Owed to me 50.00 EUR')).toBeOnTheScreen();
});

test('a balance link opens the person whom it names', async () => {
  await renderLedger();

  await emitUrlEvent('lendkeep://balance?person=sam');

  expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
});

test('a balance link lists the people who share the name', async () => {
  const { appContext } = await renderLedger();
  await runAndSettle(() => createTestEntry(appContext, { personName: 'Sam Kim' }));

  await emitUrlEvent('lendkeep://balance?person=Sam');

  expect(screen.getByLabelText('Search people')).toHaveDisplayValue('Sam');
});

test('a balance link offers to create an unknown person', async () => {
  await renderLedger();
  await emitUrlEvent('lendkeep://balance?person=Zo%C3%AB');

  await pressControl('Add person');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoë');
});

test('a link to Home asks before it closes a form with input', async () => {
  await renderLedger();
  await emitUrlEvent('lendkeep://add?amount=20');
  await emitUrlEvent('lendkeep://home');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20.00');
});

test('a malformed link names its cause', async () => {
  await renderLedger();

  await emitUrlEvent('lendkeep://add?direction=gave');

  expect(screen.getByText('“gave” isn’t a direction. Use lent or borrowed.')).toBeOnTheScreen();
});

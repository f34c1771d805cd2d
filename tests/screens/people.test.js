import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Path } from 'react-native-svg';
import { completeEntry } from '../../src/services/entries';
import { createPerson, deletePerson, updatePerson } from '../../src/services/people';
import { getPerson } from '../../src/services/personSearch';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext();
});

async function openPeopleTab() {
  await renderApp(appContext);
  await pressControl('People', 'tab');
}

async function openPerson() {
  await openPeopleTab();
  await pressControl(/^Sam,/);
}

async function openNewPersonForm() {
  await openPeopleTab();
  await pressControl('Add person');
}

describe('People', () => {
  test('reads a row as the name, each net balance, the items and the counts', async () => {
    await createTestEntry(appContext, { lentOn: '2027-01-01', dueOn: '2027-01-07' });
    await createTestEntry(appContext, { direction: 'borrowed', amountMinor: 4500, currency: 'JPY' });
    await createTestEntry(appContext, { kind: 'item', title: 'Clamps', quantity: 2 });

    await openPeopleTab();

    const name = 'Sam, 50.00 EUR owed to me, 4,500 JPY I owe, 2 items with Sam, 3 open, 1 overdue';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('hides amounts when they are hidden on Home', async () => {
    await createTestEntry(appContext);
    usePreferencesStore.setState({ areAmountsHidden: true });

    await openPeopleTab();

    expect(screen.getByRole('button', { name: 'Sam, a hidden amount owed to me, 1 open' })).toBeOnTheScreen();
    expect(screen.queryByText('50.00 EUR')).toBeNull();
  });

  test('adds the searched name when nobody matches it', async () => {
    await createPerson(appContext, { name: 'Sam' });
    await openPeopleTab();

    await fillField('Search people', 'Noor');
    await pressControl('Add “Noor”');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Noor, No entries yet' })).toBeOnTheScreen();
  });
});

describe('Person Editor', () => {
  test('saves a person imported from the contacts', async () => {
    await openNewPersonForm();

    await pressControl(/^Import from contacts/);
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Amara Okafor, No entries yet' })).toBeOnTheScreen();
  });

  test('links to the system settings when contacts permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    appContext.contacts.setOutcome('denied');
    await openNewPersonForm();

    await pressControl(/^Import from contacts/);
    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('points out a duplicate name', async () => {
    await createPerson(appContext, { name: 'Zoë' });
    await openNewPersonForm();

    await fillField('Name', 'zoe');

    expect(screen.getByText(/^You already have someone called Zoë\./)).toBeOnTheScreen();
  });

  test('keeps a note that changed while only the name was edited', async () => {
    const { id } = await createPerson(appContext, { name: 'Sam' });
    await openPerson();
    await pressControl('Edit');

    await fillField('Name', 'Samuel');
    await runAndSettle(() => updatePerson(appContext, id, { note: 'Flatmate' }));
    await pressControl('Save');

    expect(await getPerson(appContext, id)).toMatchObject({ name: 'Samuel', note: 'Flatmate' });
  });
});

describe('Person Detail', () => {
  test('shows both directions with the net balance', async () => {
    await createTestEntry(appContext);
    await createTestEntry(appContext, { direction: 'borrowed', amountMinor: 2000 });

    await openPerson();

    expect(screen.getByLabelText('30.00 EUR owed to me, 50.00 EUR owed to me · I owe 20.00 EUR')).toBeOnTheScreen();
  });

  test('describes the chart of the selected currency in text', async () => {
    await createTestEntry(appContext);
    const loan = await createTestEntry(appContext, { currency: 'JPY', direction: 'borrowed', lentOn: '2027-01-02' });
    await createTestRepayment(appContext, loan, 2000);
    await openPerson();

    await pressControl('Balance history in JPY');

    const name = 'Balance in JPY since 2 Jan. The most I owed was 5,000 JPY. Today: I owe 3,000 JPY.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('draws the chart at the measured width', async () => {
    await createTestEntry(appContext);
    await openPerson();

    fireEvent(screen.getByTestId('balance-plot'), 'layout', { nativeEvent: { layout: { width: 104 } } });

    expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d)).toContain('M8 64V0M8 0H100');
  });

  test('opens Quick Add with the person chosen', async () => {
    await createPerson(appContext, { name: 'Sam' });
    await openPerson();

    await pressControl('New entry');
    await fillField('Amount', '20');
    await pressControl('Save');

    expect(screen.getByLabelText('20.00 EUR owed to me')).toBeOnTheScreen();
  });

  test('says how many entries block Delete person', async () => {
    await completeEntry(appContext, (await createTestEntry(appContext)).id);
    await openPerson();

    await pressControl('More actions');
    await pressControl('Delete person');

    expect(screen.getByText('They still have 1 entry, open or completed. Delete it first.')).toBeOnTheScreen();
  });

  test('deletes a person without entries after confirmation', async () => {
    await createPerson(appContext, { name: 'Sam' });
    await openPerson();

    await pressControl('More actions');
    await pressControl('Delete person');
    await pressControl('Delete');

    expect(screen.getByText('Nobody here yet')).toBeOnTheScreen();
  });

  test('shows the not-found state when the person is deleted elsewhere', async () => {
    const { id } = await createPerson(appContext, { name: 'Sam' });
    await openPerson();

    await runAndSettle(() => deletePerson(appContext, id));

    expect(screen.getByText('Person not found')).toBeOnTheScreen();
  });
});

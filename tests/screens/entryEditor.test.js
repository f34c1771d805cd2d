import { fireEvent, screen } from '@testing-library/react-native';
import { completeEntry, deleteEntry, updateEntry } from '../../src/services/entries';
import { getEntryDetail, getHomeData } from '../../src/services/entryQueries';
import { fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestAttachment } from '../support/testAttachments';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

const getOpenEntries = async () => (await getHomeData(appContext)).entries;
const listPhotoFiles = () => appContext.files.listFiles('photos');

async function addPhoto() {
  await pressControl('Add photo');
  await pressControl('Take a photo');
}

async function restartApp() {
  screen.unmount();
  await renderApp(appContext);
}

beforeEach(async () => {
  appContext = await createTestContext();
});

describe('a new entry', () => {
  beforeEach(async () => {
    await renderApp(appContext);
    await pressControl('Quick Add');
    await fillField('Amount', '20');
    await fillField('Find or add a person', 'Sam');
    await pressControl('1 week');
    await pressControl('More');
  });

  test('saves what was typed in Quick Add with the note and photo added here', async () => {
    await fillField('Private note', 'Cash');
    await addPhoto();

    await pressControl('Save');

    const [{ id }] = await getOpenEntries();
    expect(await getEntryDetail(appContext, id)).toMatchObject({
      personName: 'Sam',
      amountMinor: 2000,
      dueOn: '2027-01-17',
      note: 'Cash',
      attachments: [{ kind: 'photo' }],
    });
  });

  test('writes once on a double tap', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await getOpenEntries()).toHaveLength(1);
  });

  test('is saved with its photo after a purchase at the open-entry limit', async () => {
    await addPhoto();
    await runAndSettle(async () => {
      for (let index = 0; index < 10; index += 1) await createTestEntry(appContext);
    });

    await pressControl('Save');
    await pressControl(/^Buy for/);
    await pressControl('Continue');

    const { id } = (await getOpenEntries()).find(({ amountMinor }) => amountMinor === 2000);
    const [attachment] = (await getEntryDetail(appContext, id)).attachments;
    expect(await listPhotoFiles()).toEqual([attachment.localPath]);
  });

  test('is deleted by Undo', async () => {
    await pressControl('Save');

    await pressControl('Undo');

    expect(await getOpenEntries()).toEqual([]);
  });

  test('counts the due preset from the chosen date', async () => {
    await pressControl('Lent on, Today');
    await pressControl('2027-01-05');

    expect(screen.getByText('Due Tue 12 Jan')).toBeOnTheScreen();
  });

  test('shows the error of each invalid item field on Save', async () => {
    await pressControl('Item', 'radio');
    await fillField('Quantity', '0');

    await pressControl('Save');

    expect(screen.getByText('Enter the name of the item.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 9999.')).toBeOnTheScreen();
  });

  test('leaves no photo file when it is discarded', async () => {
    await addPhoto();

    await pressControl('Back');
    await pressControl('Discard');

    expect(await listPhotoFiles()).toEqual([]);
  });

  test('leaves no file for a photo that is removed before saving', async () => {
    await addPhoto();

    await pressControl('Remove Photo 1 of 1');

    expect(await listPhotoFiles()).toEqual([]);
  });

  test('returns with its text and both photos after Android destroys the activity during a pick', async () => {
    await addPhoto();
    appContext.images.destroyActivityOnNextPick();
    await addPhoto();

    await restartApp();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
    expect(screen.getByRole('button', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('is not recovered after it was saved', async () => {
    await pressControl('Save');

    await restartApp();

    expect(screen.queryByText('New entry')).not.toBeOnTheScreen();
  });
});

describe('a stored entry of 50.00 with 20.00 repaid', () => {
  let entry;

  beforeEach(async () => {
    entry = await createTestEntry(appContext, { lentOn: '2027-01-01' });
    await createTestRepayment(appContext, entry, 2000);
    await createTestAttachment(appContext, entry);
    await renderApp(appContext);
    await pressControl(/Concert tickets/);
    await pressControl('Edit');
  });

  test('locks the kind and currency', () => {
    expect(screen.getByRole('radio', { name: 'Item' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Currency, EUR' })).not.toBeOnTheScreen();
  });

  test('refuses an amount below the repaid sum', async () => {
    await fillField('Amount', '19.99');

    await pressControl('Save');

    expect(screen.getByText('That’s less than the 20.00 EUR already paid back.')).toBeOnTheScreen();
  });

  test('counts a due preset from today', async () => {
    await pressControl('1 week');

    expect(screen.getByText('Due Sun 17 Jan')).toBeOnTheScreen();
  });

  test('keeps a change to another field that arrives while editing', async () => {
    await fillField('Title', 'Opera');
    await runAndSettle(() => updateEntry(appContext, entry.id, { note: 'From the tablet' }));

    await pressControl('Save');

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ title: 'Opera', note: 'From the tablet' });
  });

  test('deletes a removed photo on Save', async () => {
    await pressControl('Remove Photo 1 of 1');

    await pressControl('Save');

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ attachments: [] });
  });

  test('closes without a question when nothing changed', async () => {
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the typed text', async () => {
    await fillField('Title', 'Opera');
    jest.spyOn(appContext.connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Opera');
  });

  test('is recovered with its changes after a restart', async () => {
    await fillField('Title', 'Opera');

    await restartApp();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Opera');
  });

  test('offers no reminder once the entry is completed', async () => {
    await pressControl('1 week');
    expect(screen.getByRole('button', { name: /^Reminder,/ })).toBeOnTheScreen();

    await runAndSettle(() => completeEntry(appContext, entry.id));

    expect(screen.queryByRole('button', { name: /^Reminder,/ })).not.toBeOnTheScreen();
  });

  test('says so when the entry is deleted while editing', async () => {
    await runAndSettle(() => deleteEntry(appContext, entry.id));

    expect(screen.getByText('Entry not found')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { deleteEntry } from '../../src/services/entries';
import { fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let appContext;

beforeEach(async () => {
  appContext = await createTestContext();
});

async function openEntryDetail() {
  const entry = await createTestEntry(appContext, { kind: 'item', title: 'Ladder', dueOn: '2027-01-17' });
  await renderApp(appContext);
  await pressControl(/Ladder/);
  return entry;
}

describe('Share Message', () => {
  let entry;

  beforeEach(async () => {
    entry = await openEntryDetail();
    await pressControl('Message');
  });

  test.each([
    [
      'Friendly',
      'Hi Sam! Hope you’re getting good use out of my Ladder. Just a heads-up that we pencilled in 17 January for the return 🙂',
    ],
    [
      'Neutral',
      'Hi Sam, a quick reminder that you were going to return my Ladder on 17 January. Let me know if that still works for you. Thanks.',
    ],
    ['Direct', 'Sam, please return my Ladder by 17 January. Thank you.'],
  ])('shares the %s message', async (tone, expectedMessage) => {
    await pressControl(tone, 'radio');
    await pressControl('Share');

    expect(appContext.sharing.sharedTexts).toEqual([expectedMessage]);
  });

  test('remembers the last tone', async () => {
    await pressControl('Direct', 'radio');
    await pressControl('Close');
    await pressControl('Message');

    expect(screen.getByRole('radio', { name: 'Direct' })).toBeChecked();
  });

  test('copies the edited text', async () => {
    await fillField('Message text', 'Ladder?');
    await pressControl('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith('Ladder?');
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  });

  test.each([
    ['Keep my edits', 'Ladder?'],
    ['Change tone', 'Sam, please return my Ladder by 17 January. Thank you.'],
  ])('asks before a change of tone discards edits, and follows the answer %s', async (answer, expectedText) => {
    await fillField('Message text', 'Ladder?');
    await pressControl('Direct', 'radio');
    await pressControl(answer);

    expect(screen.getByLabelText('Message text')).toHaveDisplayValue(expectedText);
  });

  test('asks before closing with edits that were not shared', async () => {
    await fillField('Message text', 'Ladder?');
    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('closes without asking after the edits were shared', async () => {
    await fillField('Message text', 'Ladder?');
    await pressControl('Share');
    await pressControl('Close');

    expect(screen.queryByText('Message to Sam', { includeHiddenElements: true })).toBeNull();
  });

  test('disables Share for a blank message', async () => {
    await fillField('Message text', ' ');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('reports a share sheet that fails to open', async () => {
    appContext.sharing.setFailing(true);
    await pressControl('Share');

    expect(screen.getByText('The share sheet didn’t open. Try again.')).toBeOnTheScreen();
  });

  test('says so when the entry is deleted meanwhile', async () => {
    await runAndSettle(() => deleteEntry(appContext, entry.id));

    expect(screen.getByText('Entry not found')).toBeOnTheScreen();
  });
});

test('offers one message about everything that is open with a person', async () => {
  await createTestEntry(appContext, { title: 'Dinner' });
  await createTestEntry(appContext, { kind: 'item', title: 'Ladder', direction: 'borrowed' });
  await renderApp(appContext);

  await pressControl('People', 'tab');
  await pressControl(/^Sam/);
  await pressControl('Message');

  expect(screen.getByLabelText('Message text')).toHaveDisplayValue(
    /I lent you:\s• 50.00 EUR for Dinner\s+You lent me:\s• Ladder/,
  );
});

describe('PDF', () => {
  beforeEach(openEntryDetail);

  test('shares the statement of the entry', async () => {
    await pressControl('PDF');

    expect(appContext.sharing.sharedFiles).toMatchObject([{ path: 'exports/Lendkeep-Sam-Ladder-2027-01-10.pdf' }]);
  });

  test('reports a full disk', async () => {
    appContext.files.setDiskFull(true);
    await pressControl('PDF');

    expect(screen.getByText(/^The file couldn’t be created/)).toBeOnTheScreen();
  });
});

describe('Export CSV', () => {
  async function pressExportRow() {
    await renderApp(appContext);
    await pressControl('Settings', 'tab');
    await pressControl('Export CSV');
  }

  test('says so when there are no entries', async () => {
    await pressExportRow();

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });

  test('says so when there are no repayments', async () => {
    await createTestEntry(appContext);
    await pressExportRow();
    await pressControl(/^Repayments/);

    expect(screen.getByText('No repayments yet')).toBeOnTheScreen();
  });

  test('reports a full disk', async () => {
    await createTestEntry(appContext);
    appContext.files.setDiskFull(true);
    await pressExportRow();
    await pressControl(/^Entries/);

    expect(screen.getByText(/^The file couldn’t be created/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { deleteAttachment } from '../../src/services/attachments';
import { deleteEntry } from '../../src/services/entries';
import { deletePerson } from '../../src/services/people';
import { deleteRepayments } from '../../src/services/repayments';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createBackedUpLedger, readLedger } from '../support/testBackups';
import { createTestContext } from '../support/testContext';

const ENTRY_CHECKBOX = 'Concert tickets, 50.00 EUR, Lent to Sam, 10 Jan, 1 repayment, 1 photo';

async function openFromSettings(appContext) {
  await renderApp(appContext);
  await pressControl('Settings', 'tab');
  await pressControl('Back up and restore');
}

function chooseFile(appContext, bytes) {
  appContext.files.setPickedFile({ name: 'chosen.zip', bytes });
  return pressControl('Choose a backup file');
}

/** Opens the preview of a backup on an empty device, from Home, and returns that device's context. */
async function previewOnEmptyDevice(editBytes = (bytes) => bytes) {
  const { backupBytes } = await createBackedUpLedger();
  const appContext = await createTestContext();
  await renderApp(appContext);
  await pressControl('Restore a backup');
  await chooseFile(appContext, editBytes(backupBytes));
  return appContext;
}

/** Makes each photo write wait, and returns the function that lets it continue. */
function suspendPhotoWrites({ files }) {
  const { writeBytes } = files;
  let resumeWrites;
  const resumed = new Promise((resolve) => {
    resumeWrites = resolve;
  });
  files.writeBytes = (...params) => resumed.then(() => writeBytes(...params));
  return resumeWrites;
}

test('hands a new backup to the share sheet', async () => {
  const { appContext } = await createBackedUpLedger();
  await openFromSettings(appContext);

  await pressControl('Back up now');

  expect(appContext.sharing.sharedFiles).toMatchObject([{ path: 'exports/Lendkeep-backup-2027-01-10.zip' }]);
  expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
  await pressControl('Done');
  expect(screen.getByText('Last made: Today')).toBeOnTheScreen();
});

test('removes export files at launch', async () => {
  const { appContext } = await createBackedUpLedger();

  await renderApp(appContext);

  expect(await appContext.files.listFiles('exports')).toEqual([]);
});

test('restores a backup from the empty Home', async () => {
  const appContext = await previewOnEmptyDevice();
  expect(screen.getByText('Backup from 10 Jan, 13:00')).toBeOnTheScreen();

  await pressControl('Restore');
  await pressControl('See your entries');

  expect(screen.getByLabelText('Owed to me 30.00 EUR')).toBeOnTheScreen();
  expect(await appContext.files.listFiles('exports')).toEqual([]);
});

test('says so when a backup adds nothing', async () => {
  const { appContext, backupBytes } = await createBackedUpLedger();
  await openFromSettings(appContext);

  await chooseFile(appContext, backupBytes);

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('brings back a ticked entry with its person', async () => {
  const { appContext, entry, backupBytes } = await createBackedUpLedger();
  await deleteEntry(appContext, entry.id);
  await deletePerson(appContext, entry.personId);
  await openFromSettings(appContext);
  await chooseFile(appContext, backupBytes);
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();

  await pressControl(ENTRY_CHECKBOX, 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Sam, Comes back with their entry' })).toBeChecked();
  await pressControl('Restore');

  expect(await readLedger(appContext)).toMatchObject({ person: [{ name: 'Sam' }], photoBytes: [[1, 2, 3]] });
});

test('ticks a deleted repayment and photo with Select all', async () => {
  const { appContext, repaymentId, attachment, backupBytes } = await createBackedUpLedger();
  await deleteRepayments(appContext, [repaymentId]);
  await deleteAttachment(appContext, attachment);
  await openFromSettings(appContext);
  await chooseFile(appContext, backupBytes);

  await pressControl('Select all');

  expect(screen.getByRole('checkbox', { name: 'Repayment, 20.00 EUR, Sam, Concert tickets, 10 Jan' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Photo, Sam, Concert tickets' })).toBeChecked();
});

test('names the cause when a file is refused', async () => {
  await previewOnEmptyDevice((bytes) => bytes.slice(0, 100));

  expect(screen.getByText(/^This file is incomplete/)).toBeOnTheScreen();
});

test('keeps the preview with an error when a restore fails', async () => {
  const appContext = await previewOnEmptyDevice();
  appContext.files.setDiskFull(true);

  await pressControl('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be restored, and nothing was changed/);
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});

test('cancels a restore in progress', async () => {
  const appContext = await previewOnEmptyDevice();
  const resumeWrites = suspendPhotoWrites(appContext);
  await pressControl('Restore');
  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toHaveAccessibilityValue({ now: 80 });

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await runAndSettle(resumeWrites);

  expect(screen.getByText('Will be added')).toBeOnTheScreen();
  expect((await readLedger(appContext)).entry).toEqual([]);
});

test('asks before leaving during a restore, then undoes it', async () => {
  const appContext = await previewOnEmptyDevice();
  const resumeWrites = suspendPhotoWrites(appContext);
  await pressControl('Restore');

  await pressControl('Back');
  await pressControl('Stop');
  await runAndSettle(resumeWrites);

  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
  expect((await readLedger(appContext)).entry).toEqual([]);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { applySecondDeviceChange } from '../../dev/scenarios/secondDevice';
import { deleteEntry } from '../../src/services/entries';
import { advanceTimers, emitAppState, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { addTestPhoto, createSyncedDevice, syncDevices } from '../support/syncDevices';
import { createTestContext, createTestEntry } from '../support/testContext';

async function renderSyncedApp() {
  const appContext = await createSyncedDevice();
  await createTestEntry(appContext);
  await renderApp(appContext);
  return appContext;
}

async function turnOnSyncInSettings(appContext) {
  await renderApp(appContext);
  await pressControl('Settings', 'tab');
  await pressControl('Cloud sync', 'switch');
}

test('shows in Settings how long ago the last sync was', async () => {
  const appContext = await createTestContext();
  await turnOnSyncInSettings(appContext);
  await advanceTimers(2000);

  appContext.clock.advanceTime(120_000);
  await advanceTimers(30_000);

  expect(screen.getByText('Up to date · 2 min ago')).toBeOnTheScreen();
});

test('explains why sync stays off when the device is signed out', async () => {
  const appContext = await createTestContext();
  appContext.syncStore.setMode('signedOut');

  await turnOnSyncInSettings(appContext);

  expect(screen.getByRole('alert')).toHaveTextContent(/Sign in to this device’s cloud storage/);
});

test('shows another device’s edit on Home after a return to the foreground', async () => {
  const appContext = await renderSyncedApp();
  await emitAppState('background');
  const tablet = await createSyncedDevice(appContext);
  await createTestEntry(tablet, { title: 'Taxi home' });
  await syncDevices(tablet);

  await emitAppState('active');

  expect(screen.getByText('Taxi home')).toBeOnTheScreen();
});

test('leads from Home to the question after a change of account, and uploads on consent', async () => {
  const appContext = await renderSyncedApp();
  appContext.syncStore.setAccountId('account-2');
  await emitAppState('active');

  await pressControl('Sync: Different account');
  await pressControl('Sync with this account');

  expect(await appContext.syncStore.list()).toHaveLength(2);
});

test('leads from Home to an unmatched repayment, which can be dismissed', async () => {
  const appContext = await renderSyncedApp();
  await runAndSettle(() => applySecondDeviceChange(appContext, 'Repay a deleted entry'));

  await pressControl('1 unmatched repayment to review');
  await pressControl('Dismiss');
  await pressControl('Dismiss repayment');

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test('merges two people with one name from Person Detail', async () => {
  const appContext = await renderSyncedApp();
  appContext.clock.advanceTime(1000);
  await runAndSettle(() => applySecondDeviceChange(appContext, 'Add the same name'));
  await pressControl('People', 'tab');
  await runAndSettle(() => fireEvent.press(screen.getAllByRole('button', { name: /^Sam/ })[1]));

  await pressControl('Compare and merge');
  await pressControl('Merge into one');

  expect(screen.getByText('Concert tickets')).toBeOnTheScreen();
  expect(screen.getByText('Taxi home')).toBeOnTheScreen();
});

test('purges an expired photo at launch while sync is off', async () => {
  const appContext = await createTestContext();
  const entry = await createTestEntry(appContext);
  const { localPath } = await addTestPhoto(appContext, entry);
  await deleteEntry(appContext, entry.id);
  appContext.clock.setNow('2027-02-10T12:00:00Z');

  await renderApp(appContext);

  expect(await appContext.files.exists(localPath)).toBe(false);
});

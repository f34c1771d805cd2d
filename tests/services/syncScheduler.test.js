import { getHomeData } from '../../src/services/entryQueries';
import { getSettings } from '../../src/services/settings';
import { acceptCurrentAccount, disableSync, enableSync } from '../../src/services/sync/syncSettings';
import { addTestPhoto, createSyncedDevice, syncDevices } from '../support/syncDevices';
import { createTestContext, createTestEntry } from '../support/testContext';

describe('scheduling', () => {
  let device;

  beforeEach(async () => {
    device = await createSyncedDevice();
    jest.useFakeTimers();
    await device.syncScheduler.enterForeground();
    await jest.advanceTimersByTimeAsync(2000);
    device.syncStore.resetCallCounts();
  });

  afterEach(() => jest.useRealTimers());

  test('syncs a burst of changes in one run, two seconds later', async () => {
    await createTestEntry(device);
    await createTestEntry(device);

    await jest.advanceTimersByTimeAsync(2000);

    expect(device.syncStore.getCallCounts()).toMatchObject({ list: 1, put: 3 });
  });

  test('polls every three minutes, also after a failure', async () => {
    device.syncStore.setMode('offline');

    await jest.advanceTimersByTimeAsync(9 * 60_000);

    expect(device.syncStore.getCallCounts().list).toBe(3);
  });

  test('uploads a pending change when the app enters the background', async () => {
    await createTestEntry(device);
    await jest.advanceTimersByTimeAsync(0);

    await device.syncScheduler.enterBackground();

    expect(device.syncStore.getCallCounts().put).toBe(2);
  });

  test('leaves no timer in the background', async () => {
    await device.syncScheduler.enterBackground();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaves no timer when sync is off', async () => {
    await disableSync(device);
    await createTestEntry(device);
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('starts no second run while one is in progress', async () => {
    device.syncStore.list = jest.fn(() => new Promise(() => {}));

    device.syncScheduler.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    device.syncScheduler.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.syncStore.list).toHaveBeenCalledTimes(1);
  });
});

describe('status', () => {
  test('is upToDate with the time of the run', async () => {
    const device = await createSyncedDevice();

    await syncDevices(device);

    const lastSyncedAt = Date.parse('2027-01-10T12:00:00Z');
    expect(device.syncScheduler.getStatus()).toEqual({ state: 'upToDate', progress: null, lastSyncedAt });
  });

  test.each([
    ['offline', 'waiting'],
    ['signedOut', 'signedOut'],
    ['full', 'storageFull'],
    ['refusing', 'refused'],
  ])('with the store %s is %s', async (mode, expectedState) => {
    const device = await createSyncedDevice();
    await createTestEntry(device);
    device.syncStore.setMode(mode);

    await syncDevices(device);

    expect(device.syncScheduler.getStatus().state).toBe(expectedState);
  });

  test('is failed when a photo cannot be written to disk', async () => {
    const phone = await createSyncedDevice();
    const tablet = await createSyncedDevice(phone);
    await addTestPhoto(phone, await createTestEntry(phone));
    tablet.files.setDiskFull(true);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});

    await syncDevices(phone, tablet);

    warnSpy.mockRestore();
    expect(tablet.syncScheduler.getStatus().state).toBe('failed');
  });

  test('reports the progress of records and then of photos', async () => {
    const device = await createSyncedDevice();
    await addTestPhoto(device, await createTestEntry(device));
    const reports = [];
    device.syncScheduler.subscribeToStatus(() => reports.push(device.syncScheduler.getStatus().progress));

    await syncDevices(device);

    expect(reports.filter(Boolean)).toEqual([
      { phase: 'records', completedCount: 0, totalCount: 3 },
      { phase: 'photos', completedCount: 0, totalCount: 1 },
    ]);
  });
});

describe('the toggle', () => {
  test('is off by default, and the store is never called', async () => {
    const device = await createTestContext();
    await createTestEntry(device);

    await device.syncScheduler.enterForeground();

    expect(Math.max(...Object.values(device.syncStore.getCallCounts()))).toBe(0);
  });

  test('turns on while offline', async () => {
    const device = await createTestContext();
    device.syncStore.setMode('offline');

    await enableSync(device);

    expect((await getSettings(device)).syncEnabled).toBe(true);
  });

  test('stays off when the user does not sign in', async () => {
    const device = await createTestContext();
    device.syncStore.setMode('signedOut');

    await expect(enableSync(device)).rejects.toMatchObject({ code: 'syncSignedOut' });
    expect((await getSettings(device)).syncEnabled).toBe(false);
  });

  test('keeps local data when turned off', async () => {
    const device = await createSyncedDevice();
    await createTestEntry(device);
    await syncDevices(device);

    await disableSync(device);

    expect((await getHomeData(device)).openEntryCount).toBe(1);
  });
});

describe('after a change of account', () => {
  let device;

  beforeEach(async () => {
    device = await createSyncedDevice();
    await createTestEntry(device);
    await syncDevices(device);
    device.syncStore.setAccountId('account-2');
    device.syncStore.resetCallCounts();
    await syncDevices(device);
  });

  test('the status asks the user', () => {
    expect(device.syncScheduler.getStatus().state).toBe('accountChanged');
  });

  test('nothing is transferred before the answer', () => {
    expect(device.syncStore.getCallCounts()).toMatchObject({ get: 0, put: 0, remove: 0 });
  });

  test('turning sync off and on does not count as an answer', async () => {
    await disableSync(device);
    await enableSync(device);
    await syncDevices(device);

    expect(await device.syncStore.list()).toEqual([]);
  });

  test('accepting uploads the data', async () => {
    await acceptCurrentAccount(device);
    await syncDevices(device);

    expect(await device.syncStore.list()).toHaveLength(2);
  });
});

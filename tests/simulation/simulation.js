import assert from 'node:assert/strict';
import { createFakeSyncStore } from '../../dev/fakes/syncStore';
import { updateSettings } from '../../src/services/settings';
import { purgeDeletedRecords } from '../../src/services/sync/purge';
import { runSync } from '../../src/services/sync/syncRun';
import { openSqlConnection } from '../support/sqlConnection';
import { createTestContext } from '../support/testContext';
import { createFaultyStore } from './faultyStore';
import { assertInvariants } from './invariants';
import { createRandomSource } from './randomSource';
import { performUserOperation } from './userOperations';

const DEVICE_COUNT = 3;
const PRO_DEVICE_COUNT = 2;
const STEPS_PER_PHASE = 40;
const FINAL_ROUND_COUNT = 2;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;
const OFFLINE_DURATION_MS = 45 * DAY_MS;

// An open sql.js database is never garbage collected, so each simulation empties and reuses those of the last.
const connections = [];

async function getEmptyConnection(deviceIndex) {
  const connection = (connections[deviceIndex] ??= await openSqlConnection());
  const tables = await connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  await connection.execAsync(`${tables.map(({ name }) => `DROP TABLE ${name};`).join('')} PRAGMA user_version = 0`);
  return connection;
}

async function createDevice(world, deviceIndex) {
  const isPro = deviceIndex < PRO_DEVICE_COUNT;
  const connection = await getEmptyConnection(deviceIndex);
  const syncStore = createFaultyStore(world.store.createPeerStore(), world);
  const device = await createTestContext({ isPro, connection, syncStore, createId: world.random.createId });
  // Reminders and widgets do not affect sync, and would take most of the run time.
  device.commitListeners.clear();
  device.clock.advanceTime(world.random.getInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS);
  await updateSettings(device, { syncEnabled: true });
  return device;
}

function syncDevice(device, onProgress = () => {}) {
  return runSync(device, onProgress);
}

/** Two devices sync at once, while the user of the first makes a change. */
async function syncConcurrently({ random, history }, device, otherDevice) {
  const operations = [];
  const startOperation = () => {
    if (operations.length === 0) operations.push(performUserOperation({ device, random, history }));
  };
  await Promise.all([syncDevice(device, startOperation), syncDevice(otherDevice)]);
  await Promise.all(operations);
}

/** Overwrites a file with an earlier version or with a truncated one, or wipes the store. */
async function damageStore({ random, store, puts }) {
  const put = random.pickValue(puts.filter(({ id }) => id.endsWith('.json')));
  if (!put || random.hasChance(0.1)) return store.removeAllFiles();
  return store.put(put.id, random.hasChance(0.8) ? put.bytes : put.bytes.slice(0, 20));
}

async function performStep(world, devices) {
  const { random, history } = world;
  const device = random.pickValue(devices);
  const otherDevice = random.pickValue(devices.filter((candidate) => candidate !== device));
  const roll = random.getInteger(100);
  if (roll < 60) await performUserOperation({ device, random, history });
  else if (roll < 80) await syncDevice(device);
  else if (roll < 88) await syncConcurrently(world, device, otherDevice);
  else if (roll < 95) await damageStore(world);
  else await purgeDeletedRecords(device);
}

async function performSteps(world, devices, durationMs) {
  for (let stepIndex = 0; stepIndex < STEPS_PER_PHASE; stepIndex += 1) {
    await performStep(world, devices);
    devices.forEach((device) => device.clock.advanceTime(durationMs / STEPS_PER_PHASE));
  }
}

async function assertIdle(device) {
  device.syncStore.resetCallCounts();
  assert.equal(await syncDevice(device), 'upToDate');
  const { list, ...otherCounts } = device.syncStore.getCallCounts();
  assert.deepEqual([list, Math.max(...Object.values(otherCounts))], [1, 0], 'a converged device still transfers files');
}

/**
 * Runs three devices, one of them on the free tier, through random operations and faults, with one offline for 45
 * days. It then removes the faults, adds a blank device and throws unless every invariant holds. Returns counts of
 * the conflicts that the run produced.
 */
export async function runSimulation(seed) {
  const history = { createdIds: new Set(), deletedIds: new Set(), replacedTitles: new Set(), photos: new Map() };
  const world = { random: createRandomSource(seed), store: createFakeSyncStore(), puts: [], hasFaults: true, history };
  const devices = [];
  while (devices.length < DEVICE_COUNT) devices.push(await createDevice(world, devices.length));

  await performSteps(world, devices, HOUR_MS);
  const offlineDevice = world.random.pickValue(devices);
  offlineDevice.syncStore.setMode('offline');
  await performSteps(world, devices, OFFLINE_DURATION_MS);
  // The returning device is most likely to undo a delete when the others have purged and the store is empty.
  for (const device of devices) await purgeDeletedRecords(device);
  if (world.random.hasChance(0.5)) world.store.removeAllFiles();
  offlineDevice.syncStore.setMode('online');
  await performSteps(world, devices, DAY_MS);

  world.hasFaults = false;
  for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
    for (const device of devices) await syncDevice(device);
  }
  const blankDevice = await createDevice(world, DEVICE_COUNT);
  await syncDevice(blankDevice);
  devices.push(blankDevice);

  for (const device of devices) await assertIdle(device);
  const { entries, unmatchedIds } = await assertInvariants(devices, history);
  return {
    entryCount: entries.length,
    overpaidEntryCount: entries.filter((entry) => entry.remainingMinor < 0).length,
    unmatchedRepaymentCount: unmatchedIds.length,
    deletedRecordCount: history.deletedIds.size,
  };
}

import assert from 'node:assert/strict';
import { selectRecordsById, TABLES_BY_RECORD_TYPE } from '../../src/db/records';
import { getPhotoPath } from '../../src/domain/filePaths';
import { RECORD_TYPES } from '../../src/domain/sync/records';
import { getPhotoFileId } from '../../src/domain/sync/syncFiles';
import { getUnmatchedRepayments } from '../../src/services/sync/unmatchedRepayments';
import { getAllEntries } from './userOperations';

function getSortedIds(items) {
  return items.map(({ id }) => id).sort();
}

async function selectLiveRecords(executor) {
  const records = [];
  for (const type of RECORD_TYPES) {
    const rows = await executor.getAll(`SELECT id FROM ${TABLES_BY_RECORD_TYPE[type]} WHERE deleted_at IS NULL`);
    const ids = getSortedIds(rows);
    const recordsById = await selectRecordsById(executor, type, ids);
    records.push(...ids.map((id) => recordsById.get(id)));
  }
  return records;
}

/** Returns the live records of `device` and what its screens display of them. */
async function getDeviceState(device) {
  const entries = (await getAllEntries(device)).map((entry) => ({
    ...entry,
    repayments: getSortedIds(entry.repayments),
    attachments: getSortedIds(entry.attachments),
  }));
  const unmatchedIds = getSortedIds(await getUnmatchedRepayments(device));
  return { records: await device.database.read(selectLiveRecords), entries, unmatchedIds };
}

function assertHistoryHolds({ records, entries, unmatchedIds }, history) {
  const displayedIds = new Set([...entries.flatMap((entry) => [entry.id, ...entry.repayments]), ...unmatchedIds]);
  for (const id of history.createdIds) {
    assert.ok(displayedIds.has(id) || history.deletedIds.has(id), `entry or repayment ${id} was lost`);
  }
  for (const { type, id } of records) assert.ok(!history.deletedIds.has(id), `the delete of ${type} ${id} was undone`);
  for (const { id, title, personName } of entries) {
    assert.ok(!history.replacedTitles.has(title), `the title of entry ${id} reverted to a replaced value`);
    assert.notEqual(personName, '', `entry ${id} has no person`);
  }
}

async function assertPhotosMatch(device, history) {
  for (const [id, { entryId, bytes }] of history.photos) {
    if (history.deletedIds.has(id)) {
      assert.equal(await device.syncStore.get(getPhotoFileId(id)), null, `deleted photo ${id} is still in the store`);
    } else if (!history.deletedIds.has(entryId)) {
      assert.deepEqual(await device.files.readBytes(getPhotoPath(id)), bytes, `photo ${id} differs`);
    }
  }
}

/** Throws unless `devices` agree with each other and with what their users did. Returns their common state. */
export async function assertInvariants(devices, history) {
  const expectedState = await getDeviceState(devices[0]);
  assertHistoryHolds(expectedState, history);
  for (const device of devices) {
    assert.deepEqual(await getDeviceState(device), expectedState);
    await assertPhotosMatch(device, history);
  }
  return expectedState;
}

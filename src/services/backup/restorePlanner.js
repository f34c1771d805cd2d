import isDeepEqual from 'fast-deep-equal';
import { selectRestoredCopies, selectVisibleDeletedPersonIds } from '../../db/backup';
import { selectRecordsById } from '../../db/records';
import {
  createCopy,
  deriveCopyId,
  findCounterpart,
  getOriginalId,
  mergeIntoCounterpart,
  reassignPerson,
} from '../../domain/backup/restoredCopies';
import { getRecordKey } from '../../domain/backup/selection';
import { isTombstone, RECORD_TYPES } from '../../domain/sync/records';

// A step is `{ outcome, record, sourceId }`: `record` is what the database should hold for the backup's record
// `sourceId`. `outcome` is `added`, `updated`, `unchanged`, `recreated`, `deleted` (deleted on this device and
// not selected) or `deletedWithEntry`. Steps with the last two outcomes write nothing.

async function indexRestoredCopies(executor) {
  const copiesByOriginalKey = new Map();
  for (const type of RECORD_TYPES) {
    for (const copy of await selectRestoredCopies(executor, type)) {
      const key = getRecordKey({ type, id: getOriginalId(copy) });
      copiesByOriginalKey.set(key, [...(copiesByOriginalKey.get(key) ?? []), copy]);
    }
  }
  return copiesByOriginalKey;
}

/** Returns a copy of `record` under the first unused derived id, and whether an earlier copy has been deleted. */
async function createCopyWithUnusedId(executor, record) {
  let copyId = deriveCopyId(record.id, record.entryId);
  let hasDeletedCopy = false;
  while ((await selectRecordsById(executor, record.type, [copyId])).size > 0) {
    copyId = deriveCopyId(copyId, record.entryId);
    hasDeletedCopy = true;
  }
  return { copy: createCopy(record, copyId), hasDeletedCopy };
}

/**
 * Returns `planPage(type, records)`, which decides the steps for one page of a backup without writing. Pages must
 * come parents first. `selectedKeys` is the set of deleted records, by `getRecordKey`, that the user selected.
 */
export async function createRestorePlanner(executor, selectedKeys) {
  const copiesByOriginalKey = await indexRestoredCopies(executor);
  const visibleDeletedPersonIds = new Set(await selectVisibleDeletedPersonIds(executor));
  // Only records that are deleted or have another id here are kept, so memory does not grow with the backup.
  const divergentStepsByKey = new Map();

  async function planCopy(record, outcome) {
    return { outcome, record: (await createCopyWithUnusedId(executor, record)).copy };
  }

  function planDeletedRecord(record) {
    return selectedKeys.has(getRecordKey(record)) ? planCopy(record, 'recreated') : { outcome: 'deleted', record };
  }

  function findLiveVersion(record, storedRecords) {
    const originalId = getOriginalId(record);
    const copies = copiesByOriginalKey.get(getRecordKey({ type: record.type, id: originalId })) ?? [];
    return findCounterpart(record, [storedRecords.get(record.id), ...copies, storedRecords.get(originalId)]);
  }

  function planMerge(counterpart, record) {
    const mergedRecord = isDeepEqual(record, counterpart) ? counterpart : mergeIntoCounterpart(counterpart, record);
    const outcome = isDeepEqual(mergedRecord, counterpart) ? 'unchanged' : 'updated';
    return { outcome, record: mergedRecord, counterpart };
  }

  function planRecord(record, storedRecords) {
    const counterpart = findLiveVersion(record, storedRecords);
    if (counterpart) return planMerge(counterpart, record);
    return storedRecords.has(record.id) ? planDeletedRecord(record) : { outcome: 'added', record };
  }

  function planPerson(record, storedRecords) {
    const isPresent = isTombstone(record) ? storedRecords.has(record.id) : visibleDeletedPersonIds.has(record.id);
    if (isPresent) return { outcome: 'unchanged', record };
    return isTombstone(record) ? { outcome: 'added', record } : planRecord(record, storedRecords);
  }

  async function planChild(backupRecord, storedRecords) {
    const entryStep = divergentStepsByKey.get(getRecordKey({ type: 'entry', id: backupRecord.entryId }));
    if (!entryStep) return planRecord(backupRecord, storedRecords);
    if (entryStep.outcome === 'deleted') return { outcome: 'deletedWithEntry', record: backupRecord };

    const record = { ...backupRecord, entryId: entryStep.record.id };
    if (entryStep.outcome === 'recreated') return planCopy(record, 'recreated');
    const counterpart = findLiveVersion(record, storedRecords);
    if (counterpart) return planMerge(counterpart, record);
    const { copy, hasDeletedCopy } = await createCopyWithUnusedId(executor, record);
    const isDeleted = hasDeletedCopy || Boolean(storedRecords.get(record.id)?.deletedAt);
    return isDeleted ? planDeletedRecord(record) : { outcome: 'added', record: copy };
  }

  /** Returns the steps that give `entryStep` its person: a deleted person comes back with an entry that needs them. */
  async function attachPerson(entryStep) {
    const { outcome, record: entry, counterpart } = entryStep;
    const personKey = getRecordKey({ type: 'person', id: entry.personId });
    const personStep = divergentStepsByKey.get(personKey);
    if (!personStep || outcome === 'deleted' || entry.personId === counterpart?.personId) return [entryStep];
    if (personStep.outcome !== 'deleted') {
      return [{ ...entryStep, record: reassignPerson(entry, personStep.record.id) }];
    }
    const copyStep = { ...personStep, ...(await planCopy(personStep.record, 'recreated')) };
    divergentStepsByKey.set(personKey, copyStep);
    return [copyStep, { ...entryStep, record: reassignPerson(entry, copyStep.record.id) }];
  }

  const plannersByType = { person: planPerson, entry: planRecord, repayment: planChild, attachment: planChild };

  return async function planPage(type, records) {
    const ids = new Set(records.flatMap((record) => [record.id, getOriginalId(record)]));
    const storedRecords = await selectRecordsById(executor, type, [...ids]);
    const steps = [];
    for (const record of records) {
      const step = { ...(await plannersByType[type](record, storedRecords)), sourceId: record.id };
      const isDivergent = step.outcome === 'deleted' || step.record.id !== record.id;
      if (isDivergent) divergentStepsByKey.set(getRecordKey(record), step);
      steps.push(...(type === 'entry' ? await attachPerson(step) : [step]));
    }
    return steps;
  };
}

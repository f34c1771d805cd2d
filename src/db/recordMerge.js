import isDeepEqual from 'fast-deep-equal';
import { groupByKey } from '../domain/collections';
import { getMatchingRepayments } from '../domain/entries';
import { getPhotoPath } from '../domain/filePaths';
import { mergeRecordVersions } from '../domain/sync/merge';
import { isTombstone } from '../domain/sync/records';
import { normalizeSearchText } from '../domain/text';
import { getDerivedEntryColumns } from './entries';
import { selectRecordsById, TABLES_BY_RECORD_TYPE, toRowValues } from './records';
import { selectRepaymentsOfEntries } from './repayments';
import { insertRows, updateRow, updateRows } from './rows';
import { insertReviewCandidate } from './unmatchedRepayments';

function getLocalColumns(record) {
  if (record.type === 'person') return { searchText: normalizeSearchText(record.name) };
  if (record.type === 'attachment' && !isTombstone(record)) return { localPath: getPhotoPath(record.id) };
  return {};
}

/** Returns `{ storedRecord, mergedRecord }` for each record that `incomingRecords`, all of `type`, add or change. */
async function findChanges(executor, type, incomingRecords) {
  const versionsById = groupByKey(incomingRecords, (record) => record.id);
  const storedRecords = await selectRecordsById(executor, type, [...versionsById.keys()]);
  return Array.from(versionsById, ([id, versions]) => {
    const storedRecord = storedRecords.get(id);
    return { storedRecord, mergedRecord: mergeRecordVersions(...versions, ...(storedRecord ? [storedRecord] : [])) };
  }).filter(({ storedRecord, mergedRecord }) => !isDeepEqual(storedRecord, mergedRecord));
}

/** A tombstone leaves the row's content in place until the purge, as a local delete does. */
async function writeChanges(transaction, type, changes) {
  const table = TABLES_BY_RECORD_TYPE[type];
  const newRows = [];
  for (const { storedRecord, mergedRecord } of changes) {
    const values = {
      ...toRowValues(mergedRecord),
      ...getLocalColumns(mergedRecord),
      updatedAt: transaction.now,
      contentHash: null,
    };
    if (storedRecord) await updateRow(transaction, table, mergedRecord.id, values);
    else newRows.push({ id: mergedRecord.id, ...values });
  }
  await insertRows(transaction, table, newRows);
}

/** Recomputes the derived columns of `entryIds` and flags their unmatched repayments. */
async function reconcileEntries(transaction, entryIds) {
  const entriesById = await selectRecordsById(transaction, 'entry', entryIds);
  const repayments = await selectRepaymentsOfEntries(transaction, [...entriesById.keys()]);
  const repaymentsByEntryId = groupByKey(repayments, (repayment) => repayment.entryId);

  const derivedRows = [];
  for (const entry of entriesById.values()) {
    const entryRepayments = repaymentsByEntryId.get(entry.id) ?? [];
    const matchingRepayments = getMatchingRepayments(entry, entryRepayments);
    for (const repayment of entryRepayments) {
      if (!matchingRepayments.includes(repayment)) await insertReviewCandidate(transaction, repayment.id);
    }
    if (!isTombstone(entry)) derivedRows.push({ id: entry.id, ...getDerivedEntryColumns(entry, entryRepayments) });
  }
  await updateRows(transaction, 'entries', derivedRows);
}

/** Returns the ids of the entries whose derived columns depend on any of `records`. */
function getDependentEntryIds(records) {
  return records.flatMap((record) => {
    if (record?.type === 'entry') return [record.id];
    return record?.type === 'repayment' && !isTombstone(record) ? [record.entryId] : [];
  });
}

/**
 * Merges validated `records`, of any types and in any order, into the database. `transaction` must be exempt from the
 * free-tier limits.
 */
export async function mergeRecords(transaction, records) {
  const changes = [];
  for (const [type, incomingRecords] of groupByKey(records, (record) => record.type)) {
    const typeChanges = await findChanges(transaction, type, incomingRecords);
    await writeChanges(transaction, type, typeChanges);
    changes.push(...typeChanges);
  }
  if (changes.length === 0) return;

  const changedRecords = changes.flatMap(({ storedRecord, mergedRecord }) => [storedRecord, mergedRecord]);
  await reconcileEntries(transaction, getDependentEntryIds(changedRecords));
  transaction.markChanged();
}

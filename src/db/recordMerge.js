import isDeepEqual from 'fast-deep-equal';
import { getMatchingRepayments } from '../domain/entries';
import { mergeRecordVersions } from '../domain/sync/merge';
import { getPhotoPath, isTombstone, RECORD_TYPES } from '../domain/sync/records';
import { normalizeSearchText } from '../domain/text';
import { getDerivedEntryColumns } from './entries';
import { IN_ID_LIST, selectRecordsById, TABLES_BY_RECORD_TYPE, toRowValues } from './records';
import { REPAYMENT_COLUMNS } from './repayments';
import { insertRow, updateRow } from './rows';
import { insertReviewCandidate } from './unmatchedRepayments';

function getLocalColumns(record) {
  if (record.type === 'person') return { searchText: normalizeSearchText(record.name) };
  if (record.type === 'attachment' && !isTombstone(record)) return { localPath: getPhotoPath(record.id) };
  return {};
}

function getOutcome(storedRecord, mergedRecord) {
  if (!storedRecord) return 'added';
  return isDeepEqual(storedRecord, mergedRecord) ? 'unchanged' : 'updated';
}

/** A tombstone leaves the row's content in place until the purge, as a local delete does. */
function writeRecord(transaction, record, outcome) {
  const table = TABLES_BY_RECORD_TYPE[record.type];
  const values = {
    ...toRowValues(record),
    ...getLocalColumns(record),
    updatedAt: transaction.now,
    contentHash: null,
  };
  return outcome === 'added'
    ? insertRow(transaction, table, { ...values, id: record.id })
    : updateRow(transaction, table, record.id, values);
}

/** Recomputes the derived columns of `entryIds` and flags their unmatched repayments, with two reads in all. */
async function reconcileEntries(transaction, entryIds) {
  const entriesById = await selectRecordsById(transaction, 'entry', entryIds);
  const repaymentsByEntryId = new Map(entryIds.map((entryId) => [entryId, []]));
  const repayments = await transaction.getAll(
    `SELECT ${REPAYMENT_COLUMNS} FROM repayments WHERE entry_id ${IN_ID_LIST} AND deleted_at IS NULL`,
    [JSON.stringify(entryIds)],
  );
  for (const repayment of repayments) repaymentsByEntryId.get(repayment.entryId).push(repayment);

  for (const entry of entriesById.values()) {
    const entryRepayments = repaymentsByEntryId.get(entry.id);
    const matchingRepayments = getMatchingRepayments(entry, entryRepayments);
    for (const repayment of entryRepayments) {
      if (!matchingRepayments.includes(repayment)) await insertReviewCandidate(transaction, repayment.id);
    }
    if (isTombstone(entry)) continue;
    await updateRow(transaction, 'entries', entry.id, getDerivedEntryColumns(entry, entryRepayments));
  }
}

/** Returns the ids of the entries whose derived columns depend on any of `records`. */
function getDependentEntryIds(records) {
  return records.flatMap((record) => {
    if (record?.type === 'entry') return [record.id];
    return record?.type === 'repayment' && !isTombstone(record) ? [record.entryId] : [];
  });
}

/**
 * Merges validated `records`, of any types and in any order, into the database. Returns a count by outcome:
 * `{ added, updated, unchanged }`. `transaction` must be exempt from the free-tier limits.
 */
export async function mergeRecords(transaction, records) {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const entryIds = new Set();

  for (const type of RECORD_TYPES) {
    const incomingRecords = records.filter((record) => record.type === type);
    if (incomingRecords.length === 0) continue;
    const incomingIds = incomingRecords.map((record) => record.id);
    const storedRecords = await selectRecordsById(transaction, type, incomingIds);

    for (const incomingRecord of incomingRecords) {
      const storedRecord = storedRecords.get(incomingRecord.id);
      const mergedRecord = mergeRecordVersions(storedRecord ?? incomingRecord, incomingRecord);
      const outcome = getOutcome(storedRecord, mergedRecord);
      counts[outcome] += 1;
      if (outcome === 'unchanged') continue;

      await writeRecord(transaction, mergedRecord, outcome);
      storedRecords.set(mergedRecord.id, mergedRecord);
      getDependentEntryIds([storedRecord, mergedRecord]).forEach((entryId) => entryIds.add(entryId));
      transaction.markChanged();
    }
  }

  if (entryIds.size > 0) await reconcileEntries(transaction, [...entryIds]);
  return counts;
}

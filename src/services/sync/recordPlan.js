import { selectRecordsById } from '../../db/records';
import { selectContentHashPage, selectUnreadableFiles, updateContentHashes } from '../../db/syncState';
import { splitIntoBatches } from '../../domain/collections';
import { encodeRecord, getContentHash, getRecordFileId, parseRecordFileId } from '../../domain/sync/syncFiles';
import { readAllPages } from './batching';

const RECORDS_PER_HASH_TRANSACTION = 100;

// Entries go last, so that one never appears without its person, or as open because its repayments are still to come.
const TRANSFER_ORDER = ['person', 'repayment', 'attachment', 'entry'];

async function computeContentHashes(executor, type, ids) {
  const records = await selectRecordsById(executor, type, ids);
  const hashesById = new Map(Array.from(records, ([id, record]) => [id, getContentHash(encodeRecord(record))]));
  await updateContentHashes(executor, type, hashesById);
  return hashesById;
}

/** Returns a map from id to content hash for every local record of `type`. Only changed records are hashed again. */
async function getLocalHashes(appContext, type) {
  const rows = await readAllPages(appContext, (executor, page) => selectContentHashPage(executor, type, page));
  const hashesById = new Map(rows.map((row) => [row.id, row.contentHash]));
  const changedIds = rows.filter((row) => row.contentHash === null).map((row) => row.id);
  for (const ids of splitIntoBatches(changedIds, RECORDS_PER_HASH_TRANSACTION)) {
    const computedHashes = await appContext.database.write((executor) => computeContentHashes(executor, type, ids));
    computedHashes.forEach((contentHash, id) => hashesById.set(id, contentHash));
  }
  return hashesById;
}

/**
 * Compares every local hash with `remoteHashes`, a map from file id to content hash. That comparison is the whole sync
 * queue. Returns the `files` that differ, each `{ fileId, type, id }`, and whether the store `hasNewerFiles`.
 */
export async function planRecordTransfers(appContext, remoteHashes) {
  const unreadableFiles = await appContext.database.read(selectUnreadableFiles);
  const problemsByFileId = new Map(
    unreadableFiles
      .filter(({ fileId, contentHash }) => remoteHashes.get(fileId) === contentHash)
      .map(({ fileId, problem }) => [fileId, problem]),
  );

  const files = [];
  const remoteOnlyFileIds = new Set(remoteHashes.keys());
  for (const type of TRANSFER_ORDER) {
    for (const [id, localHash] of await getLocalHashes(appContext, type)) {
      const fileId = getRecordFileId({ type, id });
      remoteOnlyFileIds.delete(fileId);
      const isCurrent = remoteHashes.get(fileId) === localHash;
      if (!isCurrent && problemsByFileId.get(fileId) !== 'newer') files.push({ fileId, type, id });
    }
  }
  for (const fileId of remoteOnlyFileIds) {
    const reference = parseRecordFileId(fileId);
    if (reference && !problemsByFileId.has(fileId)) files.push({ fileId, ...reference });
  }

  return {
    files: TRANSFER_ORDER.flatMap((type) => files.filter((file) => file.type === type)),
    hasNewerFiles: [...problemsByFileId.values()].includes('newer'),
  };
}

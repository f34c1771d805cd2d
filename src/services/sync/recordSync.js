import isDeepEqual from 'fast-deep-equal/es6';
import { mergeRecords } from '../../db/recordMerge';
import { selectRecordsById } from '../../db/records';
import { upsertUnreadableFile } from '../../db/syncState';
import { RECORD_TYPES } from '../../domain/sync/records';
import { decodeRecordFile, encodeRecord, getContentHash, getRecordFileId } from '../../domain/sync/syncFiles';
import { runWriteTransaction } from '../writeTransaction';
import { forEachConcurrently } from './batching';

/** The local record is read inside the merge's transaction, so an edit made during the download is kept. */
function mergeDownloads(appContext, downloads) {
  async function storeDownloads(transaction) {
    const records = downloads.map((download) => download.record).filter(Boolean);
    await mergeRecords(transaction, records);
    for (const { fileId, bytes, problem } of downloads) {
      if (problem) await upsertUnreadableFile(transaction, { fileId, contentHash: getContentHash(bytes), problem });
    }
  }
  return runWriteTransaction(appContext, storeDownloads, { isLimitExempt: true });
}

/** Returns a map from file id to `{ fileId, bytes, record, problem }` for those of `files` that the store has. */
async function downloadAndMerge(appContext, files) {
  const downloads = new Map();
  try {
    await forEachConcurrently(files, async ({ fileId }) => {
      const bytes = await appContext.syncStore.get(fileId);
      if (bytes) downloads.set(fileId, { fileId, bytes, ...decodeRecordFile(fileId, bytes) });
    });
  } finally {
    // Merging what arrived before a failure lets a large sync advance on a connection that keeps dropping.
    if (downloads.size > 0) await mergeDownloads(appContext, [...downloads.values()]);
  }
  return downloads;
}

async function selectLocalRecords(executor, files) {
  const records = [];
  for (const type of RECORD_TYPES) {
    const ids = files.filter((file) => file.type === type).map((file) => file.id);
    if (ids.length > 0) records.push(...(await selectRecordsById(executor, type, ids)).values());
  }
  return records;
}

/** For each of `files`: get, merge, and put if the result differs from the store's copy. */
export async function syncRecordBatch(appContext, run, files) {
  // The get of an unlisted file only guards the put that follows it, against a listing that lags.
  const transferableFiles = run.isStorageFull ? files.filter(({ fileId }) => run.remoteHashes.has(fileId)) : files;
  const downloads = await downloadAndMerge(appContext, transferableFiles);
  const records = await appContext.database.read((executor) => selectLocalRecords(executor, transferableFiles));
  run.hasNewerFiles ||= [...downloads.values()].some((download) => download.problem === 'newer');

  await forEachConcurrently(records, async (record) => {
    const fileId = getRecordFileId(record);
    const download = downloads.get(fileId);
    if (download?.problem === 'newer') return;
    const bytes = encodeRecord(record);
    if (!isDeepEqual(bytes, download?.bytes)) await run.uploadFile(fileId, bytes);
  });
}

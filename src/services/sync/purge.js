import { deleteExpiredRows, deleteOrphanedAttachments, eraseRowContent, selectExpiredIds } from '../../db/purge';
import { selectSettings } from '../../db/settings';
import { selectSyncState } from '../../db/syncState';
import { DAY_MS } from '../../domain/calendarDates';
import { getPhotoPath } from '../../domain/filePaths';
import { RECORD_TYPES } from '../../domain/sync/records';

const RETENTION_MS = 30 * DAY_MS;
const ROWS_PER_TRANSACTION = 100;

/** Purges one batch of rows and returns their count. */
async function purgeBatch(executor, { files }, type, cutoff) {
  const { syncEnabled } = await selectSettings(executor);
  const { accountId } = await selectSyncState(executor);
  // Once another device may hold a record, only its tombstone keeps it from coming back.
  const keepsTombstones = syncEnabled || accountId !== null;
  const ids = await selectExpiredIds(executor, type, { cutoff, keepsTombstones, limit: ROWS_PER_TRANSACTION });

  // Files go before their rows, so that after a failure the next purge still finds them.
  if (type === 'attachment') await Promise.all(ids.map((id) => files.removeFile(getPhotoPath(id))));
  await (keepsTombstones ? eraseRowContent : deleteExpiredRows)(executor, type, ids);
  return ids.length;
}

/** Erases the content and photos of records that were deleted at least 30 days ago. No screen shows those rows. */
export async function purgeDeletedRecords(appContext) {
  const { clock, database } = appContext;
  const cutoff = clock.getNow() - RETENTION_MS;
  await database.write((executor) => deleteOrphanedAttachments(executor, cutoff));
  for (const type of RECORD_TYPES) {
    let purgedCount;
    do {
      purgedCount = await database.write((executor) => purgeBatch(executor, appContext, type, cutoff));
    } while (purgedCount === ROWS_PER_TRANSACTION);
  }
}

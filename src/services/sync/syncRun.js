import { selectSettings } from '../../db/settings';
import { selectSyncState, updateSyncState } from '../../db/syncState';
import { splitIntoBatches } from '../../domain/collections';
import { AppError } from '../../domain/errors';
import { planPhotoTransfers, syncPhotoBatch } from './photoSync';
import { planRecordTransfers } from './recordPlan';
import { syncRecordBatch } from './recordSync';

const RECORD_PHASE = { name: 'records', batchSize: 100, syncBatch: syncRecordBatch };
const PHOTO_PHASE = { name: 'photos', batchSize: 8, syncBatch: syncPhotoBatch };

const STATES_BY_ERROR_CODE = {
  syncOffline: 'waiting',
  syncSignedOut: 'signedOut',
  syncRefused: 'refused',
  syncStorageFull: 'storageFull',
  syncAccountChanged: 'accountChanged',
  syncTurnedOff: 'off',
};

/** Throws if sync was turned off, or the store's account is not the one that this device first synced with. */
async function assertTransferAllowed({ database, syncStore }) {
  const { syncEnabled } = await database.read(selectSettings);
  if (!syncEnabled) throw new AppError('syncEnabled became false during the run', { code: 'syncTurnedOff' });

  const currentAccountId = await syncStore.getAccountId();
  const { accountId } = await database.read(selectSyncState);
  if (accountId === null) {
    await database.write((executor) => updateSyncState(executor, { accountId: currentAccountId }));
  } else if (accountId !== currentAccountId) {
    throw new AppError('getAccountId() differs from the stored accountId', { code: 'syncAccountChanged' });
  }
}

/** Returns the state that the batches of one run share. A full store ends its uploads, but not its downloads. */
function createRun(syncStore, listing, onProgress) {
  const run = {
    remoteHashes: new Map(listing.map(({ id, contentHash }) => [id, contentHash])),
    isStorageFull: false,
    hasNewerFiles: false,
    onProgress,
    async uploadFile(fileId, bytes) {
      if (run.isStorageFull) return;
      try {
        await syncStore.put(fileId, bytes);
      } catch (error) {
        if (error.code !== 'syncStorageFull') throw error;
        run.isStorageFull = true;
      }
    },
  };
  return run;
}

async function runPhase(appContext, run, { name, batchSize, syncBatch }, transfers) {
  let completedCount = 0;
  for (const batch of splitIntoBatches(transfers, batchSize)) {
    await assertTransferAllowed(appContext);
    run.onProgress({ phase: name, completedCount, totalCount: transfers.length });
    await syncBatch(appContext, run, batch);
    completedCount += batch.length;
  }
}

async function syncFiles(appContext, onProgress) {
  const { clock, database, syncStore } = appContext;
  const run = createRun(syncStore, await syncStore.list(), onProgress);
  const recordPlan = await planRecordTransfers(appContext, run.remoteHashes);
  await runPhase(appContext, run, RECORD_PHASE, recordPlan.files);
  await runPhase(appContext, run, PHOTO_PHASE, await planPhotoTransfers(appContext, run.remoteHashes));

  if (run.isStorageFull) return 'storageFull';
  if (recordPlan.hasNewerFiles || run.hasNewerFiles) return 'updateNeeded';
  await database.write((executor) => updateSyncState(executor, { lastSyncedAt: clock.getNow() }));
  return 'upToDate';
}

/**
 * Syncs the records and then the photos, once. Resolves to `upToDate`, `updateNeeded` or a value of
 * `STATES_BY_ERROR_CODE`, and rejects for any other failure. A run can stop at any point without harm.
 * `onProgress` receives `{ phase, completedCount, totalCount }` before each batch.
 */
export async function runSync(appContext, onProgress) {
  try {
    return await syncFiles(appContext, onProgress);
  } catch (error) {
    if (error.code in STATES_BY_ERROR_CODE) return STATES_BY_ERROR_CODE[error.code];
    throw error;
  }
}

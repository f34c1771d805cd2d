import { updateSyncState } from '../../db/syncState';
import { updateSettings } from '../settings';

// These functions start a sync and do not wait for it; the scheduler's status reports the result.

/** Asks for access to the store, then turns sync on. While offline it still turns on, and waits for a connection. */
export async function enableSync(appContext) {
  try {
    await appContext.syncStore.connect();
  } catch (error) {
    if (error.code !== 'syncOffline') throw error;
  }
  await updateSettings(appContext, { syncEnabled: true });
  appContext.syncScheduler.syncNow();
}

/** Keeps the local data and the store's files. A run in progress stops after its current batch. */
export async function disableSync(appContext) {
  await updateSettings(appContext, { syncEnabled: false });
  appContext.syncScheduler.syncNow();
}

/** Asks for access again after the store reported `syncSignedOut`. */
export async function reconnectSync(appContext) {
  await appContext.syncStore.connect();
  appContext.syncScheduler.syncNow();
}

/** Allows this device's data to be merged with that of the account that is now signed in. */
export async function acceptCurrentAccount(appContext) {
  const accountId = await appContext.syncStore.getAccountId();
  await appContext.database.write((executor) => updateSyncState(executor, { accountId }));
  appContext.syncScheduler.syncNow();
}

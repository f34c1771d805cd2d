import { createDatabase } from '../db/database';
import { reconcileReminders } from './reminders/reconcileReminders';
import { createSerialRunner } from './serialRunner';
import { publishSnapshots } from './snapshots';
import { createSyncScheduler } from './sync/syncScheduler';
import { subscribeToCommits } from './writeTransaction';

async function reconcileDerivedState(appContext) {
  appContext.syncScheduler.requestSync();
  const results = await Promise.allSettled([reconcileReminders(appContext), publishSnapshots(appContext)]);
  for (const { reason } of results.filter(({ status }) => status === 'rejected')) {
    console.warn('reconcileDerivedState failed; it runs again on the next commit or foreground', reason);
  }
}

/**
 * Joins `adapters` with the database queue. Each entry point calls it once and shares the result with the UI and with
 * headless tasks. `appContext.reconcileDerivedState()` updates the reminder schedule and the snapshots from the
 * database and requests a sync; it runs after each commit, is idempotent and never rejects.
 */
export function createAppContext({ openConnection, ...adapters }) {
  const appContext = { ...adapters, database: createDatabase(openConnection), commitListeners: new Set() };
  appContext.syncScheduler = createSyncScheduler(appContext);
  appContext.reconcileDerivedState = createSerialRunner(() => reconcileDerivedState(appContext));
  subscribeToCommits(appContext, appContext.reconcileDerivedState);
  return appContext;
}

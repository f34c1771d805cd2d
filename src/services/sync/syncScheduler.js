import { selectSettings } from '../../db/settings';
import { selectSyncState } from '../../db/syncState';
import { createSerialRunner } from '../serialRunner';
import { runSync } from './syncRun';

const CHANGE_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 3 * 60_000;

/**
 * Decides when to sync, and holds the status: `{ state, progress, lastSyncedAt }`. `state` is `off`, `starting` until
 * the first run ends, `failed` after an unexpected error, or the result of the last `runSync`. `progress` is null
 * unless files are being transferred. A timer exists only while sync is on and the app is in the foreground.
 */
export function createSyncScheduler(appContext) {
  const listeners = new Set();
  let status = { state: 'off', progress: null, lastSyncedAt: null };
  let isInForeground = false;
  let hasUnsyncedChange = false;
  let timer = null;

  function updateStatus(changes) {
    if (Object.entries(changes).every(([name, value]) => status[name] === value)) return;
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function syncIfEnabled() {
    const { database } = appContext;
    const { syncEnabled } = await database.read(selectSettings);
    if (!syncEnabled) return { state: 'off' };
    if (status.state === 'off') updateStatus({ state: 'starting' });
    const state = await runSync(appContext, (progress) => updateStatus({ progress }));
    const { lastSyncedAt } = await database.read(selectSyncState);
    return { state, lastSyncedAt };
  }

  function scheduleNextRun() {
    clearTimeout(timer);
    if (!isInForeground || status.state === 'off') return;
    timer = setTimeout(syncNow, hasUnsyncedChange ? CHANGE_DELAY_MS : POLL_INTERVAL_MS);
  }

  const syncNow = createSerialRunner(async () => {
    hasUnsyncedChange = false;
    const result = await syncIfEnabled().catch((error) => {
      console.warn('runSync failed; it runs again on the next change, poll or foreground', error);
      return { state: status.state === 'off' ? 'off' : 'failed' };
    });
    updateStatus({ ...result, progress: null });
    scheduleNextRun();
  });

  return {
    /** Resolves after a run that started after this call. It never rejects; the status holds the result. */
    syncNow,

    /** Syncs shortly, so that a burst of changes shares one run. */
    requestSync() {
      hasUnsyncedChange = true;
      // The change may be the one that turned sync on. While it stays off, a run only reads the settings.
      if (isInForeground && status.state === 'off') syncNow();
      else scheduleNextRun();
    },

    enterForeground() {
      isInForeground = true;
      return syncNow();
    },

    /** Stops the timer. A change that was waiting for it is synced at once, before the system suspends the app. */
    async enterBackground() {
      isInForeground = false;
      clearTimeout(timer);
      if (hasUnsyncedChange && status.state !== 'off') await syncNow();
    },

    getStatus: () => status,

    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

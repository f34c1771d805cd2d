import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerStore } from '../../store/ledgerStore';
import { useLastSyncedText } from './useLastSyncedText';

const APPEARANCE_BY_STATE = {
  off: { icon: 'cloud-outline', tone: 'primary' },
  syncing: { icon: 'sync-outline', tone: 'primary' },
  upToDate: { icon: 'cloud-done-outline', tone: 'lent' },
  waiting: { icon: 'cloud-offline-outline', tone: 'neutral' },
  signedOut: { icon: 'log-in-outline', tone: 'warning' },
  storageFull: { icon: 'server-outline', tone: 'warning' },
  refused: { icon: 'hand-left-outline', tone: 'warning' },
  updateNeeded: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  accountChanged: { icon: 'swap-horizontal-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
};

/** The setting changes at once, while the scheduler reports it only with its next run. */
function getDisplayedState(isEnabled, { state, progress }) {
  if (!isEnabled) return 'off';
  return progress || state === 'off' || state === 'starting' ? 'syncing' : state;
}

/**
 * Returns the sync status as screens display it: its `state`, `icon`, `tone`, `title`, explanatory `message` and
 * one-line `summary`, and, when they apply, `progress`, `progressText` and `lastSyncedText`. `providerOptions` selects
 * the iCloud or Google Drive wording of a string.
 */
export function useSyncStatus() {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { syncScheduler, syncStore } = useAppContext();
  const isEnabled = useLedgerStore((store) => store.settings.syncEnabled);
  const status = useSyncExternalStore(syncScheduler.subscribeToStatus, syncScheduler.getStatus);
  const lastSyncedText = useLastSyncedText(isEnabled ? status.lastSyncedAt : null);

  const state = getDisplayedState(isEnabled, status);
  const progress = state === 'syncing' ? status.progress : null;
  const provider = syncStore.providerName;
  const providerOptions = { provider, context: provider === 'iCloud' ? 'apple' : 'google' };
  const title = t(`sync.states.${state}.title`, providerOptions);
  const progressText =
    progress &&
    t(`sync.progress.${progress.phase}`, {
      completed: formatInteger(progress.completedCount),
      total: formatInteger(progress.totalCount),
    });
  const summaryDetail = {
    syncing: progressText,
    upToDate: lastSyncedText,
    waiting: lastSyncedText && t('sync.syncedAge', { age: lastSyncedText }),
  }[state];

  return {
    ...APPEARANCE_BY_STATE[state],
    state,
    title,
    message: t(`sync.states.${state}.message`, providerOptions),
    summary: summaryDetail ? `${title} · ${summaryDetail}` : title,
    progress,
    progressText,
    lastSyncedText,
    providerOptions,
  };
}

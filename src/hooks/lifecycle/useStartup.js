import { useCallback, useEffect, useState } from 'react';
import { subscribeToCommits } from '../../services/writeTransaction';
import { incrementRevision, refreshDeviceState, refreshSettings } from '../../store/ledgerStore';
import { usePreferencesStore } from '../../store/preferencesStore';

/** Opens the database and fills the stores, then keeps them current. Returns `{ isReady, error, retry }`. */
export function useStartup(appContext) {
  const [outcome, setOutcome] = useState({ isReady: false, error: null });

  const loadStores = useCallback(() => {
    refreshDeviceState(appContext);
    Promise.all([refreshSettings(appContext), usePreferencesStore.persist.rehydrate()]).then(
      () => setOutcome({ isReady: true, error: null }),
      (error) => setOutcome({ isReady: false, error }),
    );
  }, [appContext]);

  useEffect(() => {
    loadStores();
    return subscribeToCommits(appContext, () => {
      refreshSettings(appContext).catch((error) => console.warn('refreshSettings failed after a commit', error));
      incrementRevision();
    });
  }, [appContext, loadStores]);

  return { ...outcome, retry: loadStores };
}

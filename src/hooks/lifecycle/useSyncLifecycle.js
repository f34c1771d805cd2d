import { useEffect } from 'react';
import { AppState } from 'react-native';
import { purgeDeletedRecords } from '../../services/sync/purge';
import { useAppContext } from '../useAppContext';
import { useForegroundEffect } from '../useForegroundEffect';

/** Runs the sync scheduler while the app is in the foreground, and purges expired records on each return to it. */
export function useSyncLifecycle() {
  const appContext = useAppContext();
  const { syncScheduler } = appContext;

  useForegroundEffect(() => {
    syncScheduler.enterForeground();
    purgeDeletedRecords(appContext).catch((error) =>
      console.warn('purgeDeletedRecords failed; it runs again on the next foreground', error),
    );
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') syncScheduler.enterBackground();
    });
    return () => {
      subscription.remove();
      syncScheduler.enterBackground();
    };
  }, [syncScheduler]);
}

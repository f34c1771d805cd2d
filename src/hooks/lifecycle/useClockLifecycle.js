import { useEffect } from 'react';
import { refreshDeviceState, useLedgerStore } from '../../store/ledgerStore';
import { useAppContext } from '../useAppContext';
import { useForegroundEffect } from '../useForegroundEffect';

const MINUTE_MS = 60_000;

/** Keeps today's date and the derived state current: on foreground, at midnight and after a time zone change. */
export function useClockLifecycle() {
  const appContext = useAppContext();

  useForegroundEffect(() => {
    refreshDeviceState(appContext);
    appContext.reconcileDerivedState();
  });

  // Midnight falls on a whole minute in every zone, and a zone change raises no event in JavaScript.
  useEffect(() => {
    let timeoutId;
    function scheduleCheck() {
      timeoutId = setTimeout(checkClock, MINUTE_MS - (appContext.clock.getNow() % MINUTE_MS));
    }
    function checkClock() {
      const previousState = useLedgerStore.getState();
      refreshDeviceState(appContext);
      if (useLedgerStore.getState() !== previousState) appContext.reconcileDerivedState();
      scheduleCheck();
    }
    scheduleCheck();
    return () => clearTimeout(timeoutId);
  }, [appContext]);
}

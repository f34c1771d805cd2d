import { useEffect } from 'react';
import { refreshEntitlement } from '../../services/billing';
import { useAppContext } from '../useAppContext';
import { useForegroundEffect } from '../useForegroundEffect';

/** Checks the entitlement at launch, on foreground and when the store reports a change. */
export function useBillingLifecycle() {
  const appContext = useAppContext();
  useForegroundEffect(() => refreshEntitlement(appContext));
  useEffect(() => appContext.billing.subscribeToUpdates(() => refreshEntitlement(appContext)), [appContext]);
}

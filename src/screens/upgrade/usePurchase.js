import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { buyPro, restorePro } from '../../services/billing';
import { refreshSettings } from '../../store/ledgerStore';

const NO_REQUEST = { name: null, outcome: null };

/**
 * Runs one store request at a time. `runningRequest` is `buy`, `restore` or null; `outcome` is what the last `buyPro`
 * or `restorePro` returned, and `error` is its failure.
 */
export function usePurchase() {
  const { runAction, isRunning, error, clearError } = useAction();
  const [request, setRequest] = useState(NO_REQUEST);

  function runRequest(name, service) {
    return runAction(async (appContext) => {
      setRequest({ name, outcome: null });
      const outcome = await service(appContext);
      // The request ends only once isPro is current, so the Buy button does not reappear in between.
      await refreshSettings(appContext);
      setRequest({ name, outcome });
    });
  }

  function clearResult() {
    clearError();
    setRequest(NO_REQUEST);
  }

  return {
    clearResult,
    buy: () => runRequest('buy', buyPro),
    restore: () => runRequest('restore', restorePro),
    runningRequest: isRunning ? request.name : null,
    outcome: request.outcome,
    error,
  };
}

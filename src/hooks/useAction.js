import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppContext } from './useAppContext';
import { useOpenRoute } from './useRouteResult';

/**
 * Runs a user's action. `runAction(task)` calls `task(appContext)` and keeps its failure in `error`, or passes it to
 * `onError` if given. It ignores a call while one is running or after the screen has closed, so a double tap writes
 * once. When `task` reaches a free-tier limit, it opens Upgrade and after a purchase runs the whole task again.
 */
export function useAction({ onError } = {}) {
  const appContext = useAppContext();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  const runAction = useCallback(
    async (task) => {
      async function runWithUpgrade() {
        try {
          await task(appContext);
        } catch (taskError) {
          if (taskError.code !== 'limitReached') throw taskError;
          Keyboard.dismiss();
          const hasUpgraded = await openRoute('Upgrade', { limit: taskError.params.limit });
          if (hasUpgraded) await task(appContext);
        }
      }

      if (isRunningRef.current || !navigation.isFocused()) return;
      isRunningRef.current = true;
      setIsRunning(true);
      setError(null);
      await runWithUpgrade().catch(onError ?? setError);
      isRunningRef.current = false;
      setIsRunning(false);
    },
    [appContext, navigation, openRoute, onError],
  );

  return { runAction, isRunning, error, clearError: () => setError(null) };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useModals } from '../../hooks/useModals';

/**
 * Runs a long task that can be cancelled. `runWithProgress(operation, task)` calls `task({ onProgress, signal })`, and
 * `progress` is `{ operation, percent }` until it ends. Leaving the screen asks first, then cancels the task.
 */
export function useProgress() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useModals();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  usePreventRemove(progress !== null, async ({ data }) => {
    const shouldStop = await requestConfirmation({
      icon: 'stop-circle-outline',
      title: t('backup.progress.stopTitle'),
      message: t('backup.progress.stopMessage'),
      confirmLabel: t('backup.progress.stop'),
      cancelLabel: t('backup.progress.keepGoing'),
    });
    if (!shouldStop) return;
    controllerRef.current.abort();
    navigation.dispatch(data.action);
  });

  async function runWithProgress(operation, task) {
    // File handles are synchronous, so without a timer React could neither draw nor receive the Cancel press.
    function onProgress(percent) {
      setProgress({ operation, percent });
      return new Promise((resolve) => setTimeout(resolve));
    }

    controllerRef.current = new AbortController();
    setProgress({ operation, percent: 0 });
    try {
      return await task({ onProgress, signal: controllerRef.current.signal });
    } finally {
      setProgress(null);
    }
  }

  return { progress, runWithProgress, cancelTask: () => controllerRef.current.abort() };
}

import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppContext } from '../../hooks/useAppContext';
import { createBackup, shareBackup } from '../../services/backup/createBackup';
import { discardPickedFile, pickBackupFile, previewRestore, restoreBackup } from '../../services/backup/restoreBackup';
import { getToday } from '../../services/today';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useProgress } from './useProgress';

const OVERVIEW_STAGE = { name: 'overview' };

const isCancellation = (error) => error?.code === 'backupCancelled';

/**
 * The state and actions of the Backup screen. `stage.name` is `overview`, `ready` (with `backup`), `rejected` (with
 * `fileName` and `error`), `preview` (with `fileName`, `preview` and `selectedKeys`) or `restored` (with `summary`).
 * A failed or cancelled action leaves the stage as it was.
 */
export function useBackupFlow() {
  const appContext = useAppContext();
  const { runAction, isRunning, error, clearError } = useAction();
  const { progress, runWithProgress, cancelTask } = useProgress();
  const [stage, setStage] = useState(OVERVIEW_STAGE);

  const isPreviewing = stage.name === 'preview';
  useEffect(() => {
    if (!isPreviewing) return undefined;
    return () => {
      discardPickedFile(appContext);
    };
  }, [appContext, isPreviewing]);

  async function createAndShareBackup() {
    const backup = await runWithProgress('backup', (options) => createBackup(appContext, options));
    usePreferencesStore.setState({ lastBackupOn: getToday(appContext) });
    setStage({ name: 'ready', backup });
    await shareBackup(appContext, backup);
  }

  async function pickAndPreviewFile() {
    const pickedFile = await pickBackupFile(appContext);
    if (!pickedFile) return;
    const fileName = pickedFile.name;
    try {
      const preview = await runWithProgress('preview', (options) => previewRestore(appContext, pickedFile, options));
      setStage({ name: 'preview', fileName, preview, selectedKeys: new Set() });
    } catch (previewError) {
      setStage(isCancellation(previewError) ? OVERVIEW_STAGE : { name: 'rejected', fileName, error: previewError });
    }
  }

  async function restoreSelection() {
    const { selectedKeys } = stage;
    const summary = await runWithProgress('restore', (options) =>
      restoreBackup(appContext, { selectedKeys, ...options }),
    );
    setStage({ name: 'restored', summary });
  }

  return {
    stage,
    progress,
    isRunning,
    error: isCancellation(error) ? null : error,
    cancelTask,
    startBackup: () => runAction(createAndShareBackup),
    shareAgain: () => runAction(() => shareBackup(appContext, stage.backup)),
    chooseFile: () => runAction(pickAndPreviewFile),
    setSelectedKeys: (selectedKeys) => setStage({ ...stage, selectedKeys }),
    startRestore: () => runAction(restoreSelection),
    showOverview() {
      clearError();
      setStage(OVERVIEW_STAGE);
    },
  };
}

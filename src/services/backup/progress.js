import { createBackupError } from '../../domain/backup/format';

/**
 * Returns the function that a task awaits after each of its `stepCount` steps. It awaits `onProgress(percent)` when
 * the whole percentage changes, and throws `backupCancelled` once `signal` is aborted.
 */
export function createStepReporter(stepCount, { onProgress, signal }) {
  let completedStepCount = 0;
  let reportedPercent = 0;
  return async function reportStep() {
    completedStepCount += 1;
    const percent = Math.min(100, Math.floor((100 * completedStepCount) / stepCount));
    if (percent > reportedPercent) await onProgress?.(percent);
    reportedPercent = percent;
    if (signal?.aborted) {
      throw createBackupError('backupCancelled', `signal aborted after step ${completedStepCount} of ${stepCount}`);
    }
  };
}

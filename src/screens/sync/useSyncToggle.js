import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { disableSync, enableSync } from '../../services/sync/syncSettings';
import { showSnackbar } from '../../store/snackbarStore';

/** Returns `setSyncEnabled(isEnabled)`, and its `isRunning` and `errorMessage`. */
export function useSyncToggle() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { runAction, isRunning, error } = useAction();

  async function turnOffSync(appContext) {
    await disableSync(appContext);
    showSnackbar({ message: t('sync.turnedOff') });
  }

  return {
    setSyncEnabled: (isEnabled) => runAction(isEnabled ? enableSync : turnOffSync),
    isRunning,
    errorMessage: formatError(error),
  };
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { hideSnackbar, useSnackbarStore } from '../../store/snackbarStore';

const TIMEOUT_MS = 6000;
const SCREEN_READER_TIMEOUT_MS = 30_000;

/** Announces each snackbar and hides it after a timeout that leaves a screen reader user time to reach Undo. */
export function useSnackbarLifecycle() {
  const { t } = useTranslation();
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    const { message, undo } = snackbar;
    AccessibilityInfo.announceForAccessibility(undo ? t('snackbar.undoAnnouncement', { message }) : message);

    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
      if (isCurrent && !isScreenReaderEnabled) hideSnackbar();
    }, TIMEOUT_MS);
    const screenReaderTimeoutId = setTimeout(hideSnackbar, SCREEN_READER_TIMEOUT_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
      clearTimeout(screenReaderTimeoutId);
    };
  }, [snackbar, t]);
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { handleReminderAction } from '../../services/reminders/reminderActions';
import { requestPermissionOnFirstReminder } from '../../services/reminders/reminderPermission';
import { refreshNotificationPermission } from '../../store/notificationPermissionStore';
import { showSnackbar } from '../../store/snackbarStore';
import { useAppContext } from '../useAppContext';
import { useForegroundEffect } from '../useForegroundEffect';

/**
 * Responds to notification taps and buttons, and keeps the permission current. The iOS action queue is drained by
 * `reconcileDerivedState`, which runs at launch and on foreground.
 */
export function useReminderLifecycle() {
  const { t } = useTranslation();
  const appContext = useAppContext();
  const navigation = useNavigation();

  // Pushing keeps any form that is open, with its unsaved input, under the entry.
  function openEntry(entryId) {
    const { name, params } = navigation.getCurrentRoute();
    const isAlreadyOpen = name === 'EntryDetail' && params.entryId === entryId;
    if (!isAlreadyOpen) navigation.dispatch(StackActions.push('EntryDetail', { entryId }));
  }

  const handleResponse = useEffectEvent((response) => {
    if (response.type === 'open') {
      openEntry(response.entryId);
      return;
    }
    handleReminderAction(appContext, response).catch(() =>
      showSnackbar({ message: t('reminders.actionFailed'), isError: true }),
    );
  });

  useEffect(() => appContext.notifications.subscribeToResponses((response) => handleResponse(response)), [appContext]);
  useEffect(
    () => requestPermissionOnFirstReminder(appContext, () => refreshNotificationPermission(appContext)),
    [appContext],
  );
  useForegroundEffect(() => refreshNotificationPermission(appContext));
}

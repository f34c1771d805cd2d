import { useTranslation } from 'react-i18next';
import { playSaveHaptic } from '../../components/haptics';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { useUpcomingReminderTimes } from '../../hooks/useUpcomingReminderTimes';
import { updateEntry } from '../../services/entries';
import { getSnoozedUntil } from '../../services/reminders/reminderQueries';
import { useReminderPickers } from '../shared/useReminderPickers';

function DatedReminderRow({ entry }) {
  const { t } = useTranslation();
  const { today, formatDate, formatTime } = useFormatters();
  const { pickReminderPlan, pickReminderTime } = useReminderPickers();
  const { permission, changePermission } = useNotificationPermission();
  const runAction = useSnackbarAction();
  const { data: snoozedUntil } = useLedgerQuery(getSnoozedUntil, entry.id);
  const [nextReminder] = useUpcomingReminderTimes({ ...entry, snoozedUntil });
  const hasPlan = entry.reminderPlan !== 'none';
  const isBlocked = Boolean(nextReminder) && (permission === 'denied' || permission === 'undetermined');

  function saveChanges(changes) {
    return runAction(async (appContext) => {
      await updateEntry(appContext, entry.id, changes);
      playSaveHaptic();
    });
  }

  async function changeTime() {
    const reminderTime = await pickReminderTime(entry.reminderTime);
    if (reminderTime) await saveChanges({ reminderTime });
  }

  async function showMenu() {
    const timeOption = {
      value: 'time',
      icon: 'time-outline',
      label: t('reminders.time'),
      detail: formatTime(entry.reminderTime),
    };
    const permissionOption = {
      value: 'permission',
      icon: 'notifications-outline',
      label: t('reminders.permission.turnOn'),
    };
    const extraOptions = [hasPlan && timeOption, isBlocked && permissionOption].filter(Boolean);
    const choice = await pickReminderPlan(entry.reminderPlan, extraOptions);
    if (choice === 'time') await changeTime();
    else if (choice === 'permission') await changePermission();
    else if (choice) await saveChanges({ reminderPlan: choice });
  }

  function formatNextReminder() {
    if (!nextReminder) return t(hasPlan ? 'reminders.next.elapsed' : 'reminders.next.off');
    const date = nextReminder.date === today ? t('common.today') : formatDate(nextReminder.date, 'weekday');
    return t('reminders.next.dateAndTime', { date, time: formatTime(nextReminder.time) });
  }

  return (
    <ListRow
      icon={nextReminder && !isBlocked ? 'alarm-outline' : 'notifications-off-outline'}
      title={t(nextReminder?.isSnooze && !isBlocked ? 'reminders.next.snoozed' : 'reminders.next.title')}
      subtitle={isBlocked ? t('reminders.permission.off') : null}
      value={isBlocked ? null : formatNextReminder()}
      onPress={showMenu}
    />
  );
}

/** Shows when an open, dated entry next reminds the user, and changes its plan or time. */
export default function NextReminderRow({ entry }) {
  return entry.status === 'open' && entry.dueOn ? <DatedReminderRow entry={entry} /> : null;
}

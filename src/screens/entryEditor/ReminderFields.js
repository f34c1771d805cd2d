import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import PermissionBanner from '../../components/PermissionBanner';
import PickerField from '../../components/PickerField';
import { useFormatters } from '../../hooks/useFormatters';
import { useUpcomingReminderTimes } from '../../hooks/useUpcomingReminderTimes';
import { useNotificationPermissionStore } from '../../store/notificationPermissionStore';
import { REMINDER_PLAN_ICONS, useReminderPickers } from '../shared/useReminderPickers';

const SUMMARY_KEYS_BY_COUNT = { 1: 'once', 2: 'twice' };

function Caption({ children }) {
  return (
    <AppText variant="caption" color="foreground-muted" className="px-1">
      {children}
    </AppText>
  );
}

/** Says when the plan will fire, or why it will not. */
function PlanSummary({ dueOn, plan, time }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isDenied = useNotificationPermissionStore((state) => state.permission === 'denied');
  const reminderTimes = useUpcomingReminderTimes({ dueOn, reminderPlan: plan, reminderTime: time });

  if (reminderTimes.length === 0) return <Caption>{t('reminders.summary.elapsed')}</Caption>;
  if (isDenied) return <PermissionBanner message={t('reminders.permission.banner')} />;
  return (
    <Caption>
      {t(`reminders.summary.${SUMMARY_KEYS_BY_COUNT[reminderTimes.length] ?? 'weekly'}`, {
        firstDate: formatDate(reminderTimes[0].date, 'weekday'),
        lastDate: formatDate(reminderTimes[reminderTimes.length - 1].date, 'weekday'),
      })}
    </Caption>
  );
}

/** The plan and time pickers of an entry form. `onChange` receives `{ reminderPlan, reminderTime }`. */
export default function ReminderFields({ dueOn, plan, time, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { pickReminderPlan, pickReminderTime } = useReminderPickers();
  if (!dueOn) return <Caption>{t('reminders.summary.undated')}</Caption>;

  async function changePlan() {
    const reminderPlan = await pickReminderPlan(plan);
    if (reminderPlan) onChange({ reminderPlan, reminderTime: time });
  }

  async function changeTime() {
    const reminderTime = await pickReminderTime(time);
    if (reminderTime) onChange({ reminderPlan: plan, reminderTime });
  }

  const hasPlan = plan !== 'none';
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <PickerField
          label={t('reminders.plan')}
          icon={REMINDER_PLAN_ICONS[plan]}
          value={t(`reminders.plans.${plan}.label`)}
          className="max-w-full grow-[3]"
          onPress={changePlan}
        />
        {hasPlan && (
          <PickerField
            label={t('reminders.time')}
            icon="time-outline"
            value={formatTime(time)}
            className="grow"
            onPress={changeTime}
          />
        )}
      </View>
      {hasPlan && <PlanSummary dueOn={dueOn} plan={plan} time={time} />}
    </View>
  );
}

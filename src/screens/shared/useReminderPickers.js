import { useTranslation } from 'react-i18next';
import { REMINDER_PLANS } from '../../domain/entries';
import { useModals } from '../../hooks/useModals';

export const REMINDER_PLAN_ICONS = {
  none: 'notifications-off-outline',
  onDue: 'alarm-outline',
  dayBefore_onDue: 'today-outline',
  weekly_after: 'repeat-outline',
};

/** The pickers that the Entry Editor and Entry Detail share. Each resolves with the choice, or null when dismissed. */
export function useReminderPickers() {
  const { t } = useTranslation();
  const { pickOption, pickTime } = useModals();

  function pickReminderPlan(selectedPlan, extraOptions = []) {
    const planOptions = REMINDER_PLANS.map((plan) => ({
      value: plan,
      icon: REMINDER_PLAN_ICONS[plan],
      label: t(`reminders.plans.${plan}.label`),
      subtitle: plan === 'none' ? null : t(`reminders.plans.${plan}.description`),
      isSelected: plan === selectedPlan,
    }));
    return pickOption({ title: t('reminders.plan'), options: [...planOptions, ...extraOptions] });
  }

  function pickReminderTime(value) {
    return pickTime({ title: t('settings.reminderTime'), value });
  }

  return { pickReminderPlan, pickReminderTime };
}

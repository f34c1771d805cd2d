import { useTranslation } from 'react-i18next';
import { playSaveHaptic } from '../../components/haptics';
import { DUE_PRESETS, getExtendedDueDate } from '../../domain/dueDates';
import { truncateInlineText } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';
import { completeEntry, reopenEntry, setDueDate, updateEntry } from '../../services/entries';
import { showSnackbar } from '../../store/snackbarStore';
import { useEntryText } from './useEntryText';

/** The actions that Home and Entry Detail share. `runAction` decides where a failure is shown. */
export function useEntryActions(runAction) {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const { getSubject, getSummary } = useEntryText();
  const { pickDate, pickOption } = useModals();

  function markCompleted(entry) {
    return runAction(async (appContext) => {
      await completeEntry(appContext, entry.id);
      playSaveHaptic();
      showSnackbar({
        message: t('snackbar.completed', { context: entry.kind, subject: truncateInlineText(getSubject(entry)) }),
        undo: () => reopenEntry(appContext, entry.id),
      });
    });
  }

  /** Resolves with `{ dueOn }`, or null when dismissed. */
  async function pickDueDate(entry) {
    const presetOptions = DUE_PRESETS.filter((preset) => preset !== 'none').map((preset) => ({
      value: preset,
      icon: 'time-outline',
      label: t(`duePreset.${preset}`),
      detail: formatDate(getExtendedDueDate(preset, entry.dueOn, today), 'weekday'),
    }));
    const choice = await pickOption({
      title: t(entry.dueOn ? 'actions.moreTime' : 'actions.setDate'),
      subtitle: getSummary(entry),
      options: [
        ...presetOptions,
        { value: 'custom', icon: 'calendar-outline', label: t('duePreset.custom') },
        ...(entry.dueOn ? [{ value: 'none', icon: 'remove-circle-outline', label: t('due.none') }] : []),
      ],
    });
    if (choice !== 'custom') return choice && { dueOn: getExtendedDueDate(choice, entry.dueOn, today) };

    const dueOn = await pickDate({
      title: t('due.pickerTitle'),
      value: entry.dueOn ?? today,
      minimumDate: entry.lentOn,
    });
    return dueOn && { dueOn };
  }

  async function changeDueDate(entry) {
    const choice = await pickDueDate(entry);
    if (!choice) return;
    const { dueOn } = choice;
    await runAction(async (appContext) => {
      const previousFields = await setDueDate(appContext, entry.id, dueOn);
      playSaveHaptic();
      showSnackbar({
        message: dueOn
          ? t('snackbar.dueDateSet', { date: formatDate(dueOn, 'weekday') })
          : t('snackbar.dueDateRemoved'),
        undo: () => updateEntry(appContext, entry.id, previousFields),
      });
    });
  }

  return { markCompleted, changeDueDate };
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PickerField from '../../components/PickerField';
import { getDraftReminderPlan } from '../../domain/entryDraft';
import { getNewEntryDateChanges } from '../../domain/entryEdit';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';
import DuePresetField from '../shared/DuePresetField';
import ReminderFields from './ReminderFields';

/** The entry's date, due date and reminders. Presets count from `lentOn` in a new entry and from today otherwise. */
export default function DateFields({ draft, storedEntry, getErrorMessage, onChange }) {
  const { t } = useTranslation();
  const { today, formatDate, formatPastDate } = useFormatters();
  const { pickDate } = useModals();
  const lentOnLabel = t('entryEditor.lentOn', { context: draft.direction });
  const isPresetSelected = draft.dueOn !== null && draft.duePreset !== 'custom';
  const dueLabel = isPresetSelected
    ? t('entryEditor.dueOn', { date: formatDate(draft.dueOn, 'weekday') })
    : t('due.pickerTitle');
  const canRemind = storedEntry?.status !== 'completed';

  async function changeLentOn() {
    const lentOn = await pickDate({ title: lentOnLabel, value: draft.lentOn, maximumDate: today });
    if (lentOn) onChange(storedEntry ? { lentOn } : getNewEntryDateChanges(draft, lentOn));
  }

  return (
    <View className="gap-3">
      <PickerField
        icon="calendar-outline"
        label={lentOnLabel}
        value={formatPastDate(draft.lentOn)}
        error={getErrorMessage('lentOn')}
        onPress={changeLentOn}
      />
      <DuePresetField
        label={dueLabel}
        draft={draft}
        baseDate={storedEntry ? today : draft.lentOn}
        minimumDate={draft.lentOn}
        error={getErrorMessage('dueOn')}
        onChange={onChange}
      />
      {canRemind && (
        <ReminderFields
          dueOn={draft.dueOn}
          plan={getDraftReminderPlan(draft)}
          time={draft.reminderTime}
          onChange={onChange}
        />
      )}
    </View>
  );
}

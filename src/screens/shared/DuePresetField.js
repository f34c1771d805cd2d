import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import FormField from '../../components/FormField';
import { DUE_PRESETS, getPresetDueDate } from '../../domain/dueDates';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';

/** The due date chips of an entry form. Presets count from `baseDate`; `onChange` receives `{ duePreset, dueOn }`. */
export default function DuePresetField({ label, draft, baseDate, minimumDate, error, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { pickDate } = useModals();
  const isCustom = draft.duePreset === 'custom';

  async function pickCustomDate() {
    const dueOn = await pickDate({ title: t('due.pickerTitle'), value: draft.dueOn ?? baseDate, minimumDate });
    if (dueOn) onChange({ duePreset: 'custom', dueOn });
  }

  // A chosen date leads the row, where it is visible on a narrow screen.
  const customChip = (
    <Chip
      icon="calendar-outline"
      label={isCustom ? formatDate(draft.dueOn) : null}
      accessibilityLabel={
        isCustom ? t('entryForm.customDate', { date: formatDate(draft.dueOn) }) : t('duePreset.custom')
      }
      isSelected={isCustom}
      onPress={pickCustomDate}
    />
  );
  return (
    <FormField label={label} error={error}>
      <ChipRow key={isCustom}>
        {isCustom && customChip}
        {DUE_PRESETS.map((duePreset) => (
          <Chip
            key={duePreset}
            label={t(`duePreset.${duePreset}`)}
            isSelected={draft.duePreset === duePreset}
            onPress={() => onChange({ duePreset, dueOn: getPresetDueDate(duePreset, baseDate) })}
          />
        ))}
        {!isCustom && customChip}
      </ChipRow>
    </FormField>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SegmentedControl from '../../components/SegmentedControl';
import { useCompactLayout } from '../../components/useCompactLayout';
import { DIRECTIONS, ENTRY_KINDS } from '../../domain/entries';

/** The direction and kind toggles of an entry form. `onChange` receives draft changes. */
export default function DirectionKindFields({ draft, isKindLocked = false, onChange }) {
  const { t } = useTranslation();
  return (
    <View className={`gap-2 ${useCompactLayout() ? '' : 'flex-row'}`}>
      <SegmentedControl
        label={t('entryForm.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`entryForm.${value}`) }))}
        value={draft.direction}
        onChange={(direction) => onChange({ direction })}
        className="grow"
      />
      <SegmentedControl
        label={t('entryForm.kind')}
        options={ENTRY_KINDS.map((value) => ({ value, label: t(`entry.${value}`) }))}
        value={draft.kind}
        isDisabled={isKindLocked}
        onChange={(kind) => onChange({ kind })}
        className="grow"
      />
    </View>
  );
}

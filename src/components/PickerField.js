import { Pressable } from 'react-native';
import AppText from './AppText';
import FormField from './FormField';
import Icon from './Icon';

/** Looks like a text field and opens a picker. `isLabelHidden` keeps the label for screen readers only. */
export default function PickerField({ label, isLabelHidden = false, icon, value, error, className, onPress }) {
  return (
    <FormField label={isLabelHidden ? null : label} error={error} className={className}>
      <Pressable
        role="button"
        aria-label={`${label}, ${value}`}
        onPress={() => onPress()}
        className="min-h-[48px] flex-row items-center gap-2 rounded-field bg-surface-raised px-3 py-2 active:opacity-70"
      >
        <Icon name={icon} size={18} color="foreground" />
        <AppText variant="label" className="shrink">
          {value}
        </AppText>
      </Pressable>
    </FormField>
  );
}

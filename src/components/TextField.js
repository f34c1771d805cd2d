import { TextInput, View } from 'react-native';
import FormField from './FormField';
import Icon from './Icon';
import { useColors } from './useColors';

/** A text input with its label and error. `isLabelHidden` keeps the label for screen readers only. */
export default function TextField({ label, isLabelHidden = false, icon, trailing, error, className, ...inputProps }) {
  const colors = useColors();
  const borderClass = error ? 'border-warning' : 'border-surface-raised';
  return (
    <FormField label={isLabelHidden ? null : label} error={error} className={className}>
      <View className={`flex-row items-center gap-2 rounded-field border bg-surface-raised pl-3 ${borderClass}`}>
        {icon && <Icon name={icon} size={18} color="foreground-muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors['foreground-muted']}
          cursorColor={colors.primary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-foreground ${trailing ? '' : 'pr-3'} ${inputProps.multiline ? 'min-h-[96px]' : 'min-h-[46px]'}`}
          {...inputProps}
        />
        {trailing}
      </View>
    </FormField>
  );
}

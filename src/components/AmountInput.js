import { TextInput, View } from 'react-native';
import FormField from './FormField';
import { useColors } from './useColors';
import { useFittedFontSize } from './useFittedFontSize';

const MIN_FONT_SIZE = 18;

/** The large amount input of a form. `trailing` shows or changes the currency. */
export default function AmountInput({ label, value, error, trailing, ...inputProps }) {
  const colors = useColors();
  const { fontSize, onLayout } = useFittedFontSize(value, 44);
  return (
    <FormField error={error}>
      <View className="flex-row items-center gap-3 pl-1">
        <View className="flex-1" onLayout={onLayout}>
          <TextInput
            aria-label={label}
            value={value}
            inputMode="decimal"
            allowFontScaling={false}
            placeholderTextColor={colors['foreground-muted']}
            cursorColor={colors.primary}
            selectionColor={colors.primary}
            className="h-[56px] w-full p-0 font-bold text-foreground"
            style={{ fontSize: Math.max(fontSize, MIN_FONT_SIZE) }}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
    </FormField>
  );
}

import { Pressable, View } from 'react-native';
import AppText from './AppText';
import { useCompactLayout } from './useCompactLayout';

/** Selects one of `options`, each `{ value, label }`. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange, isDisabled = false, className = '' }) {
  const isCompact = useCompactLayout();
  const hasEqualWidths = options.length > 2 && !isCompact;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-field bg-surface-raised p-[3px] ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            className={`min-h-[38px] shrink grow items-center justify-center rounded-[11px] px-2 py-1 active:opacity-70 ${hasEqualWidths ? 'basis-0' : ''} ${isSelected ? 'bg-primary' : ''}`}
          >
            <AppText
              variant="chip"
              color={isSelected ? 'primary-foreground' : 'foreground-muted'}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

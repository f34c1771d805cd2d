import { Pressable } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** A pill that selects a value or starts an action. With no `label`, `accessibilityLabel` is required. */
export default function Chip({ label, icon, trailingIcon, accessibilityLabel = label, isSelected = false, onPress }) {
  const color = isSelected ? 'primary-text' : 'foreground';
  const stateClass = isSelected ? 'border-primary bg-primary-subtle' : 'border-border';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={3}
      onPress={() => onPress()}
      className={`min-h-[38px] max-w-[280px] flex-row items-center gap-1.5 rounded-full border px-3 py-1 active:opacity-60 ${stateClass}`}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      {label && (
        <AppText variant="chip" color={color} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Pressable>
  );
}

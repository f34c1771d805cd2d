import { Pressable } from 'react-native';
import Icon from './Icon';

/** A 44-point round button. `label` is read by screen readers; `isPlain` removes the circle. */
export default function IconButton({ icon, label, onPress, isPlain = false, iconSize = 22 }) {
  const circleClass = isPlain ? '' : 'border border-border bg-surface';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${circleClass}`}
    >
      <Icon name={icon} size={iconSize} color={isPlain ? 'foreground-muted' : 'primary-text'} />
    </Pressable>
  );
}

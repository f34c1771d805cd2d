import { ActivityIndicator, Pressable } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { useColors } from './useColors';

const VARIANTS = {
  primary: { containerClass: 'bg-primary', color: 'primary-foreground' },
  secondary: { containerClass: 'border border-border bg-surface', color: 'foreground' },
  plain: { containerClass: '', color: 'primary-text' },
  danger: { containerClass: 'bg-warning-subtle', color: 'warning' },
};

/** A labelled button. `isBusy` shows a spinner and ignores presses; `className` is for layout only. */
export default function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  className = '',
}) {
  const colors = useColors();
  const { containerClass, color } = VARIANTS[variant];
  const sizeClass = isSmall ? 'min-h-[44px] rounded-field px-4' : 'min-h-[52px] rounded-row px-5';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${sizeClass} ${containerClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant={isSmall ? 'captionStrong' : 'rowTitle'} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

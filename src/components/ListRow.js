import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import { useCompactLayout } from './useCompactLayout';

/**
 * A row of a `GroupCard`. With `onPress` it is a button with a chevron, which `trailing` replaces. `isSelected`, true
 * or false, makes it a radio button. `accessibilityLabel` is for a `trailing` that carries meaning.
 */
export default function ListRow({
  icon,
  tone = 'primary',
  title,
  subtitle,
  value,
  trailing,
  isSelected,
  accessibilityLabel,
  onPress,
}) {
  const isCompact = useCompactLayout();
  const isRadio = isSelected !== undefined;
  const rowClass = 'min-h-[56px] flex-row items-center gap-3 border-t border-border py-2.5';
  const content = (
    <>
      {icon && !isCompact && <IconTile isRound icon={icon} tone={tone} size={34} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText variant="label" color={tone === 'warning' ? 'warning' : 'foreground'}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="foreground-muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value && (
          <AppText color="foreground-muted" className="shrink">
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={22} />}
      {onPress && !isRadio && trailing === undefined && (
        <Icon name="chevron-forward" size={16} color="foreground-muted" />
      )}
    </>
  );

  if (!onPress) return <View className={rowClass}>{content}</View>;
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={`${rowClass} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { useCompactLayout } from './useCompactLayout';

/** A row of equal buttons. Each of `actions` is `{ icon, label, onPress, isDisabled }`. */
export default function ActionTiles({ actions }) {
  const basisClass = useCompactLayout() ? 'basis-[45%]' : 'basis-0';
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ icon, label, onPress, isDisabled = false }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`min-h-[68px] grow items-center justify-center gap-1 rounded-row border border-border bg-surface px-0.5 py-2 active:opacity-60 ${basisClass} ${isDisabled ? 'opacity-40' : ''}`}
        >
          <Icon name={icon} size={22} />
          <AppText variant="badge" className="text-center">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

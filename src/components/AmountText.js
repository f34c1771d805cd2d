import { View } from 'react-native';
import AppText from './AppText';
import { useFittedFontSize } from './useFittedFontSize';

/** A large formatted `number` with a smaller `unit`. It shrinks to the width of its parent and is never cut. */
export default function AmountText({ number, unit, size = 44, color = 'foreground' }) {
  const { fontSize, onLayout } = useFittedFontSize(number, size);
  return (
    <View
      accessible
      aria-label={`${number} ${unit}`}
      onLayout={onLayout}
      className="flex-row flex-wrap items-baseline gap-x-1.5"
    >
      <AppText
        variant="custom"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size * 1.2, letterSpacing: -fontSize / 32, fontVariant: ['tabular-nums'] }}
      >
        {number}
      </AppText>
      <AppText variant={size > 32 ? 'label' : 'caption'} color="foreground-muted">
        {unit}
      </AppText>
    </View>
  );
}

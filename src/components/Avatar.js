import { View } from 'react-native';
import AppText from './AppText';
import { TONES } from './tones';

/** The first character of `name` in a tinted circle. */
export default function Avatar({ name, tone = 'primary', size = 44 }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${TONES[tone].subtleClass}`}
      style={{ width: size, height: size }}
    >
      <AppText variant="custom" color={TONES[tone].color} allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
        {Array.from(name)[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

import { View } from 'react-native';
import { TONES } from './tones';

/** Draws `fraction`, from 0 to 1. It is decorative; the text beside it states the figures. */
export default function ProgressBar({ fraction, tone = 'primary', height = 6 }) {
  const percentage = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-surface-raised" style={{ height }}>
      <View className={`h-full rounded-full ${TONES[tone].fillClass}`} style={{ width: `${percentage}%` }} />
    </View>
  );
}

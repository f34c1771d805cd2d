import { memo } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import { TONES } from './tones';

/** A short status label on a tinted background. */
function Badge({ label, tone = 'primary' }) {
  return (
    <View className={`rounded-lg px-1.5 py-0.5 ${TONES[tone].subtleClass}`}>
      <AppText variant="badge" color={TONES[tone].color}>
        {label}
      </AppText>
    </View>
  );
}

export default memo(Badge);

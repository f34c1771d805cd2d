import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import { MOTION_DURATION_MS } from '../../constants/theme';

const DISPLAY_DURATION_MS = 850;

/** Shown briefly when a repayment completes its entry, then calls `onFinish`. */
export default function SettledConfirmation({ onFinish }) {
  const { t } = useTranslation();
  const handleTimeout = useEffectEvent(onFinish);

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View className="items-center gap-3 py-10">
      <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
        <IconTile isRound icon="checkmark" tone="lent" size={96} />
      </Animated.View>
      <AppText variant="heading">{t('repayment.settled')}</AppText>
    </View>
  );
}

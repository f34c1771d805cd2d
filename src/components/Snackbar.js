import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A brief confirmation or failure with an optional action. */
export default function Snackbar({ message, isError = false, actionLabel, onAction }) {
  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
      <View className="min-h-[54px] flex-row items-center gap-2.5 rounded-row border border-primary-border bg-surface-raised pl-3.5">
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'warning' : 'lent'} />
        <AppText
          variant="chip"
          numberOfLines={5}
          maxFontSizeMultiplier={1.4}
          className={`flex-1 py-2.5 ${actionLabel ? '' : 'pr-3.5'}`}
        >
          {message}
        </AppText>
        {actionLabel && <Button variant="plain" label={actionLabel} onPress={onAction} />}
      </View>
    </Animated.View>
  );
}

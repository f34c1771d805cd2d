import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../constants/theme';

const THUMB_TRAVEL = 20;

/** An on/off control. The system switch is not used because its touch target is under 44 points high on iOS. */
export default function ToggleSwitch({ label, isOn, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-[44px] justify-center active:opacity-70"
    >
      <View className={`w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-foreground-muted'}`}>
        <Animated.View style={[{ width: 24, height: 24, borderRadius: 12, backgroundColor: 'white' }, thumbStyle]} />
      </View>
    </Pressable>
  );
}

import { useCardAnimation } from '@react-navigation/stack';
import { Animated, Pressable, StyleSheet } from 'react-native';

/** Dims what is below a modal route as the route opens. Screen readers use the modal's own buttons instead. */
export default function Backdrop({ onPress }) {
  const { current } = useCardAnimation();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity: current.progress }]}>
      <Pressable testID="backdrop" aria-hidden focusable={false} className="flex-1 bg-black/60" onPress={onPress} />
    </Animated.View>
  );
}

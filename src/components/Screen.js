import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The background, top and side safe areas and maximum content width of a full screen. */
export default function Screen({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}

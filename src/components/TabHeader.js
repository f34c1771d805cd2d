import { View } from 'react-native';
import AppText from './AppText';

/** The title of a tab, with a `caption` above it. `children` are its icon buttons. */
export default function TabHeader({ caption, title, children }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <AppText variant="caption" color="foreground-muted" maxFontSizeMultiplier={1.4} numberOfLines={1}>
          {caption}
        </AppText>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

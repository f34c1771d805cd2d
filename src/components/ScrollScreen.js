import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from './Screen';
import { useTabBarLayout } from './useTabBarLayout';

/**
 * A screen with a fixed `header`, scrolling `children` and an optional `footer`. The footer and the focused field stay
 * above the keyboard. Without a footer, the content ends clear of the tab bar or a snackbar.
 */
export default function ScrollScreen({ header, footer, scrollRef, children }) {
  const { bottom } = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + 24}
        extraKeyboardSpace={footer ? -bottom : 0}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: footer ? 24 : clearance }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="bg-background" style={{ paddingBottom: bottom }}>
            <View className="gap-2 px-4 py-3" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCardAnimation } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { Animated as NativeAnimated, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS } from '../constants/theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import IconButton from './IconButton';
import SheetScrollView from './SheetScrollView';
import { useAnnouncement } from './useAnnouncement';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

function useDragToClose(onClose) {
  const dragOffset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      const shouldClose = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The sheet slides back if the route stays open, as it does while it asks about unsaved input.
      dragOffset.set(withDelay(shouldClose ? MOTION_DURATION_MS : 0, withTiming(0, { duration: MOTION_DURATION_MS })));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  return { gesture, dragStyle };
}

/**
 * The root of a sheet route. `subtitle` and `children` scroll, and `footer` stays above the keyboard. With
 * `hasOwnList`, the sheet takes the full height and `children` provide the scrolling.
 */
export default function Sheet({ title, subtitle, footer, hasOwnList = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { current } = useCardAnimation();
  const closeSheet = () => navigation.isFocused() && navigation.goBack();
  const { gesture, dragStyle } = useDragToClose(closeSheet);
  useAnnouncement(title);

  const translateY = current.progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const heightStyle = { flexShrink: 1, flexGrow: hasOwnList ? 1 : 0 };
  return (
    <View className="flex-1" onAccessibilityEscape={closeSheet}>
      <Backdrop onPress={closeSheet} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, justifyContent: 'flex-end', alignItems: 'center', paddingTop: insets.top + 8 }}
        pointerEvents="box-none"
      >
        <NativeAnimated.View
          style={{ ...heightStyle, width: '100%', maxWidth: MAX_CONTENT_WIDTH, transform: [{ translateY }] }}
        >
          <Animated.View style={[heightStyle, dragStyle]}>
            <View
              className="shrink grow rounded-t-sheet border border-b-0 border-border bg-surface"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <GestureDetector gesture={gesture}>
                <View collapsable={false} className={`pl-4 pr-1 pt-2 ${subtitle ? '' : 'pb-2'}`}>
                  <View className="mr-3 h-1 w-9 self-center rounded-full bg-border" />
                  <View className="flex-row items-center">
                    <AppText
                      role="heading"
                      variant="heading"
                      numberOfLines={2}
                      maxFontSizeMultiplier={1.4}
                      className="flex-1"
                    >
                      {title}
                    </AppText>
                    <IconButton isPlain icon="close" label={t('common.close')} onPress={closeSheet} />
                  </View>
                </View>
              </GestureDetector>
              {hasOwnList ? (
                children
              ) : (
                <SheetScrollView>
                  {subtitle && (
                    <AppText variant="caption" color="foreground-muted" numberOfLines={3}>
                      {subtitle}
                    </AppText>
                  )}
                  {children}
                </SheetScrollView>
              )}
              {footer && <View className="gap-2 px-4 pt-2">{footer}</View>}
            </View>
          </Animated.View>
        </NativeAnimated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

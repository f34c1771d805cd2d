import { useCardAnimation } from '@react-navigation/stack';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import Backdrop from './Backdrop';
import Button from './Button';
import IconTile from './IconTile';
import { useAnnouncement } from './useAnnouncement';

/** A themed question. With a null `cancelLabel` it is a notice with one button. */
export default function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const { current } = useCardAnimation();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View
      className="flex-1 items-center justify-center px-6"
      style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
      onAccessibilityEscape={onCancel}
    >
      <Backdrop onPress={onCancel} />
      <Animated.View style={{ opacity: current.progress, width: '100%', maxWidth: 360, flexShrink: 1 }}>
        <View
          role="alertdialog"
          aria-label={title}
          className="shrink gap-2 rounded-card border border-border bg-surface p-5"
        >
          <ScrollView bounces={false} contentContainerClassName="items-center gap-2 pb-3">
            <IconTile isRound icon={icon} tone={isDestructive ? 'warning' : 'primary'} size={56} />
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4} className="mt-1 w-full text-center">
              {title}
            </AppText>
            <AppText color="foreground-muted" className="w-full text-center">
              {message}
            </AppText>
          </ScrollView>
          <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
          {cancelLabel && <Button variant="secondary" label={cancelLabel} onPress={onCancel} />}
        </View>
      </Animated.View>
    </View>
  );
}

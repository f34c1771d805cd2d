import { useContext, useRef } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { ScrollIntoViewContext } from './SheetScrollView';
import { useAnnouncement } from './useAnnouncement';

/**
 * Shows and announces `message` beside the control that caused it, and renders nothing without one. In a sheet, whose
 * body the keyboard leaves only a few rows high, it also scrolls into view.
 */
export default function InlineError({ message, className = '' }) {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const errorRef = useRef(null);
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View
      ref={errorRef}
      accessible
      role="alert"
      onLayout={() => scrollIntoView?.(errorRef.current)}
      className={`flex-row gap-1.5 px-1 ${className}`}
    >
      <Icon name="alert-circle-outline" size={17} color="warning" />
      <AppText variant="caption" color="warning" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** Shows and announces `message` beside the control that caused it. Renders nothing without one. */
export default function InlineError({ message, className = '' }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" className={`flex-row gap-1.5 px-1 ${className}`}>
      <Icon name="alert-circle-outline" size={17} color="warning" />
      <AppText variant="caption" color="warning" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

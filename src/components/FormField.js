import { View } from 'react-native';
import AppText from './AppText';
import InlineError from './InlineError';

/** Places an optional visible `label` above `children` and the `error` message below them. */
export default function FormField({ label, error, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label && (
        <AppText variant="caption" color="foreground-muted" className="px-1">
          {label}
        </AppText>
      )}
      {children}
      <InlineError message={error} />
    </View>
  );
}

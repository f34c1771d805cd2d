import { View } from 'react-native';

/**
 * A bordered card of rows. Each row draws the divider above itself, and the card clips the first one, so a row can
 * render nothing or several rows.
 */
export default function GroupCard({ className = '', children }) {
  return (
    <View className={`rounded-row border border-border bg-surface ${className}`}>
      <View className="overflow-hidden px-3.5">
        <View className="-mt-px">{children}</View>
      </View>
    </View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useColors } from './useColors';

/** The gold-tinted card that leads a screen. `className` lays out its children. */
export default function SummaryCard({ className = 'gap-3 p-5', children }) {
  const colors = useColors();
  return (
    <View className="overflow-hidden rounded-card border border-border">
      <LinearGradient
        colors={[colors['gradient-start'], colors.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <View className={className}>{children}</View>
    </View>
  );
}

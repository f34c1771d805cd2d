import { memo } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

/**
 * The uppercase heading of a section, with an optional `count`. It includes the space above and below it;
 * `isAfterRows` allows for the 8 points below each list row.
 */
function SectionLabel({ label, count = null, color = 'primary-text', isAfterRows = false }) {
  return (
    <View
      accessible
      role="heading"
      className={`flex-row items-center gap-2 px-1 pb-2 ${isAfterRows ? 'pt-2' : 'pt-4'}`}
    >
      <AppText variant="section" color={color} className="shrink">
        {label}
      </AppText>
      {count !== null && (
        <View className="min-w-[20px] items-center rounded-full bg-surface-raised px-1.5 py-0.5">
          <AppText variant="badge" color="foreground-muted">
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

export default memo(SectionLabel);

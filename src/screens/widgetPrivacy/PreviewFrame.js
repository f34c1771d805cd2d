import { View } from 'react-native';
import AppText from '../../components/AppText';
import SummaryCard from '../../components/SummaryCard';

/** The card and heading of a widget preview, around `children` or the layout's empty state. It reads as one image. */
export default function PreviewFrame({ layout, className, children }) {
  return (
    <View accessible role="img" aria-label={layout.summary}>
      <SummaryCard className={`px-4 pb-2.5 pt-4 ${className}`}>
        <AppText variant="section" color="primary-text" maxFontSizeMultiplier={1}>
          {layout.heading}
        </AppText>
        {layout.emptyState ? (
          <View className="grow justify-center gap-0.5 py-4">
            <AppText variant="heading" maxFontSizeMultiplier={1}>
              {layout.emptyState.title}
            </AppText>
            <AppText variant="caption" color="foreground-muted" maxFontSizeMultiplier={1}>
              {layout.emptyState.message}
            </AppText>
          </View>
        ) : (
          children
        )}
      </SummaryCard>
    </View>
  );
}

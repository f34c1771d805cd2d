import { View } from 'react-native';
import AppText from '../../components/AppText';
import { getCountsLayout } from '../../widgets/widgetLayout';
import PreviewFrame from './PreviewFrame';

/** Draws the small widget inside the app. `content` is the result of `getWidgetContent`. */
export default function CountsPreview({ content }) {
  const layout = getCountsLayout(content);
  return (
    <PreviewFrame layout={layout} className="h-[148px] w-[148px]">
      {layout.counts.map(({ count, label, color }) => (
        <View key={label} className="grow justify-center">
          <View className="flex-row items-baseline gap-1.5">
            <AppText variant="title" color={color} maxFontSizeMultiplier={1}>
              {count}
            </AppText>
            <AppText
              variant="caption"
              color="foreground-muted"
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              className="shrink"
            >
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </PreviewFrame>
  );
}

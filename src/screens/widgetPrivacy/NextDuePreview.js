import { View } from 'react-native';
import AppText from '../../components/AppText';
import { getNextDueLayout } from '../../widgets/widgetLayout';
import PreviewFrame from './PreviewFrame';

const MARKER_CLASSES = { lent: 'bg-lent border-lent', borrowed: 'bg-transparent border-borrowed' };

// A widget has a fixed size, so its text scales only a little.
const MAX_FONT_SCALE = 1.3;

/** An amount wraps rather than being cut; an item's title is truncated. */
function PreviewRow({ row }) {
  const isMoney = row.kind === 'money';
  return (
    <View className="min-h-[32px] flex-row items-center gap-2">
      <View className={`h-2 w-2 rounded-full border-2 ${MARKER_CLASSES[row.direction]}`} />
      <View className={`flex-1 flex-row items-baseline gap-x-2 ${isMoney ? 'flex-wrap' : 'flex-nowrap'}`}>
        <AppText
          variant="custom"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`text-[15px] ${isMoney ? 'max-w-full' : 'max-w-[60%]'}`}
        >
          {row.label}
        </AppText>
        <AppText
          variant="caption"
          color="foreground-muted"
          numberOfLines={isMoney ? undefined : 1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink"
        >
          {row.detail}
        </AppText>
      </View>
      <AppText variant="caption" color={row.dueColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {row.dueText}
      </AppText>
    </View>
  );
}

/** Draws the medium widget inside the app. `content` is the result of `getWidgetContent`. */
export default function NextDuePreview({ content }) {
  const layout = getNextDueLayout(content);
  return (
    <PreviewFrame layout={layout} className="gap-1">
      <View>
        {layout.rows.map((row) => (
          <PreviewRow key={row.id} row={row} />
        ))}
      </View>
    </PreviewFrame>
  );
}

import { View } from 'react-native';
import AppText from '../../components/AppText';
import { getNextDueLayout } from '../../widgets/widgetLayout';
import PreviewFrame from './PreviewFrame';

const MARKER_CLASSES = { lent: 'bg-lent border-lent', borrowed: 'bg-transparent border-borrowed' };

// A widget has a fixed size, so its text stays on one line and scales only a little.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

function PreviewRow({ row }) {
  // A long name gives way to an amount, and a long item title gives way to the name.
  const [labelClass, detailClass] =
    row.kind === 'money' ? ['shrink', 'max-w-full shrink-0'] : ['max-w-[70%] shrink-0', 'shrink'];
  return (
    <View className="min-h-[32px] flex-row items-center gap-2">
      <View className={`h-2 w-2 rounded-full border-2 ${MARKER_CLASSES[row.direction]}`} />
      <View className="flex-1 flex-row items-baseline gap-2">
        <AppText variant="custom" className={`text-[15px] ${labelClass}`} {...LINE_PROPS}>
          {row.label}
        </AppText>
        <AppText variant="caption" color="foreground-muted" className={detailClass} {...LINE_PROPS}>
          {row.detail}
        </AppText>
      </View>
      <AppText variant="caption" color={row.dueColor} {...LINE_PROPS}>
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

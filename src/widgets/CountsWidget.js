'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { FONT_FAMILIES } from '../constants/theme';
import WidgetFrame from './WidgetFrame';
import { getCountsLayout } from './widgetLayout';

/** The small Android widget: the overdue and due-today counts. */
export default function CountsWidget({ content, colors }) {
  const layout = getCountsLayout(content);
  return (
    <WidgetFrame layout={layout} colors={colors}>
      {layout.counts.map(({ count, label, color }) => (
        <FlexWidget key={label} style={{ flex: 1, height: 0, flexDirection: 'row', alignItems: 'center' }}>
          <TextWidget
            text={String(count)}
            allowFontScaling={false}
            style={{ fontFamily: FONT_FAMILIES.bold, fontSize: 28, color: colors[color] }}
          />
          <TextWidget
            text={label}
            maxLines={1}
            truncate="END"
            style={{
              marginLeft: 6,
              fontFamily: FONT_FAMILIES.regular,
              fontSize: 13,
              color: colors['foreground-muted'],
            }}
          />
        </FlexWidget>
      ))}
    </WidgetFrame>
  );
}

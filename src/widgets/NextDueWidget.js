'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { FONT_FAMILIES } from '../constants/theme';
import { buildEntryLink } from '../domain/links';
import { WIDGET_ROW_COUNT } from '../domain/snapshots';
import WidgetFrame from './WidgetFrame';
import { getNextDueLayout } from './widgetLayout';

const ROW_STYLE = { flex: 1, width: 'match_parent', height: 0, flexDirection: 'row', alignItems: 'center' };

/** A disc for lent and a ring for borrowed, so that colour is not the only signal. */
function DirectionMarker({ direction, colors }) {
  const fillStyle =
    direction === 'lent' ? { backgroundColor: colors.lent } : { borderWidth: 2, borderColor: colors.borrowed };
  return <FlexWidget style={{ width: 8, height: 8, borderRadius: 4, marginRight: 8, ...fillStyle }} />;
}

function DueRow({ row, colors }) {
  const captionStyle = { marginLeft: 8, fontFamily: FONT_FAMILIES.regular, fontSize: 13 };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: buildEntryLink(row.id) }}
      accessibilityLabel={row.summary}
      style={ROW_STYLE}
    >
      <DirectionMarker direction={row.direction} colors={colors} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
          {/* In a wrap_content row a weighted child only shrinks, so a long name gives way to an amount. */}
          <FlexWidget style={{ flex: row.kind === 'money' ? 1 : 0 }}>
            <TextWidget
              text={row.label}
              maxLines={1}
              truncate="END"
              style={{ fontFamily: FONT_FAMILIES.bold, fontSize: 15, color: colors.foreground }}
            />
          </FlexWidget>
          <TextWidget
            text={row.detail}
            maxLines={row.kind === 'money' ? 2 : 1}
            truncate="END"
            style={{ ...captionStyle, color: colors['foreground-muted'] }}
          />
        </FlexWidget>
      </FlexWidget>
      <TextWidget text={row.dueText} maxLines={1} style={{ ...captionStyle, color: colors[row.dueColor] }} />
    </FlexWidget>
  );
}

/** The medium Android widget: the next entries by due date. A tap on a row opens its entry. */
export default function NextDueWidget({ content, colors }) {
  const layout = getNextDueLayout(content);
  const rows = Array.from({ length: WIDGET_ROW_COUNT }, (_, index) => layout.rows[index]);
  return (
    <WidgetFrame layout={layout} colors={colors}>
      {rows.map((row, index) =>
        row ? <DueRow key={index} row={row} colors={colors} /> : <FlexWidget key={index} style={ROW_STYLE} />,
      )}
    </WidgetFrame>
  );
}

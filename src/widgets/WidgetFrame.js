'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { FONT_FAMILIES, RADII } from '../constants/theme';
import { HOME_LINK } from '../domain/links';

function WidgetEmptyState({ title, message, colors }) {
  return (
    <FlexWidget>
      <TextWidget text={title} style={{ fontFamily: FONT_FAMILIES.bold, fontSize: 20, color: colors.foreground }} />
      <TextWidget
        text={message}
        maxLines={2}
        truncate="END"
        style={{ fontFamily: FONT_FAMILIES.regular, fontSize: 13, color: colors['foreground-muted'] }}
      />
    </FlexWidget>
  );
}

/** The card and heading of an Android widget, around `children` or the layout's empty state. A tap opens Home. */
export default function WidgetFrame({ layout, colors, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: HOME_LINK }}
      accessibilityLabel={layout.summary}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 16,
        paddingTop: 14,
        paddingBottom: 10,
        borderRadius: RADII.card,
        backgroundGradient: { from: colors['gradient-start'], to: colors.surface, orientation: 'TL_BR' },
      }}
    >
      <TextWidget
        text={layout.heading.toUpperCase()}
        allowFontScaling={false}
        style={{ fontFamily: FONT_FAMILIES.bold, fontSize: 12, letterSpacing: 1, color: colors['primary-text'] }}
      />
      <FlexWidget
        style={{
          flex: 1,
          width: 'match_parent',
          height: 0,
          justifyContent: layout.emptyState ? 'center' : 'flex-start',
        }}
      >
        {layout.emptyState ? <WidgetEmptyState {...layout.emptyState} colors={colors} /> : children}
      </FlexWidget>
    </FlexWidget>
  );
}

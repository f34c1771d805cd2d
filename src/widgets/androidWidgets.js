import { COLORS } from '../constants/theme';
import { getWidgetContent } from '../domain/snapshots';
import CountsWidget from './CountsWidget';
import NextDueWidget from './NextDueWidget';

// react-native-android-widget calls these components as plain functions, so they use no hooks, fragments or className.
// The keys are the widget names in app.json.
const COMPONENTS_BY_NAME = { Counts: CountsWidget, NextDue: NextDueWidget };

export const ANDROID_WIDGET_NAMES = Object.keys(COMPONENTS_BY_NAME);

/** Returns `{ light, dark }`; the launcher shows the one that matches the system theme. */
export function renderAndroidWidget(widgetName, snapshot, today) {
  const Widget = COMPONENTS_BY_NAME[widgetName];
  const content = getWidgetContent(snapshot, today);
  return {
    light: <Widget content={content} colors={COLORS.light} />,
    dark: <Widget content={content} colors={COLORS.dark} />,
  };
}

import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { getWidgetSnapshot } from '../services/snapshots';
import { getToday } from '../services/today';
import { renderAndroidWidget } from '../widgets/androidWidgets';

/** Registers the headless task that Android runs when a widget is added or resized, and every 30 minutes. */
export function registerWidgetTask(appContext) {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const snapshot = await getWidgetSnapshot(appContext);
    renderWidget(renderAndroidWidget(widgetInfo.widgetName, snapshot, getToday(appContext)));
  });
}

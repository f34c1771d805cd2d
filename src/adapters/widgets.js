import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { ANDROID_WIDGET_NAMES, renderAndroidWidget } from '../widgets/androidWidgets';

const APP_GROUP = 'group.app.lendkeep';
const SNAPSHOT_KEY = 'widgetSnapshot';

async function publishToWidgetKit(snapshot) {
  new ExtensionStorage(APP_GROUP).set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}

async function redrawAndroidWidgets(snapshot, today) {
  const requestUpdate = (widgetName) =>
    requestWidgetUpdate({ widgetName, renderWidget: () => renderAndroidWidget(widgetName, snapshot, today) });
  await Promise.all(ANDROID_WIDGET_NAMES.map(requestUpdate));
}

/** `publishSnapshot(snapshot, today)` updates the home-screen widgets from the redacted snapshot. */
export function createWidgets() {
  return { publishSnapshot: Platform.OS === 'ios' ? publishToWidgetKit : redrawAndroidWidgets };
}

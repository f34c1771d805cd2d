import { ExtensionStorage } from '@bacons/apple-targets';
import { DeviceEventEmitter, Platform, Settings } from 'react-native';
import NativeSettingsManager from 'react-native/Libraries/Settings/NativeSettingsManager';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { createShortcuts } from '../../src/adapters/shortcuts';
import { createWidgets } from '../../src/adapters/widgets';

jest.mock('@bacons/apple-targets');
jest.mock('react-native-android-widget', () => ({ requestWidgetUpdate: jest.fn() }));
jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  getConstants: () => ({ settings: {} }),
  setValues: jest.fn(),
}));

/** Emits the event that React Native sends when Swift changes the standard UserDefaults. */
function emitPendingLink(id, url) {
  DeviceEventEmitter.emit('settingsUpdated', { pendingLink: { id, url } });
}

function subscribeToLinks() {
  const receivedUrls = [];
  const unsubscribe = createShortcuts().subscribeToLinks((url) => receivedUrls.push(url));
  return { receivedUrls, unsubscribe };
}

afterEach(() => {
  Settings.set({ pendingLink: '' });
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('widgets', () => {
  test('iOS stores the snapshot in the app group and reloads the widgets', async () => {
    await createWidgets().publishSnapshot({ entries: [] }, '2027-01-10');

    expect(ExtensionStorage).toHaveBeenCalledWith('group.app.lendkeep');
    expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith('widgetSnapshot', '{"entries":[]}');
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
  });

  test('Android redraws both widgets', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createWidgets().publishSnapshot({ entries: [] }, '2027-01-10');

    const widgets = requestWidgetUpdate.mock.calls.map(([{ renderWidget }]) => renderWidget().light.type.name);
    expect(widgets).toEqual(['CountsWidget', 'NextDueWidget']);
  });
});

describe('shortcuts', () => {
  test('iOS stores the unredacted snapshot outside the app group', async () => {
    await createShortcuts().publishSnapshot({ people: [], entries: [] });

    expect(ExtensionStorage.mock.calls).toEqual([['app.lendkeep.shortcuts']]);
  });

  test('delivers each link of a running app, also a repeated one', () => {
    const { receivedUrls, unsubscribe } = subscribeToLinks();

    emitPendingLink('first', 'lendkeep://add');
    emitPendingLink('second', 'lendkeep://add');
    unsubscribe();

    expect(receivedUrls).toEqual(['lendkeep://add', 'lendkeep://add']);
  });

  test('clears a delivered link with a value that reaches the native module', () => {
    const { unsubscribe } = subscribeToLinks();

    emitPendingLink('first', 'lendkeep://add');
    unsubscribe();

    expect(NativeSettingsManager.setValues.mock.calls).toEqual([[{ pendingLink: '' }]]);
  });

  test('ignores a link that UserDefaults reports again before it is cleared', () => {
    const { receivedUrls, unsubscribe } = subscribeToLinks();

    emitPendingLink('first', 'lendkeep://add');
    emitPendingLink('first', 'lendkeep://add');
    unsubscribe();

    expect(receivedUrls).toEqual(['lendkeep://add']);
  });

  test('delivers a link that was left before the subscription once', () => {
    subscribeToLinks().unsubscribe();
    emitPendingLink('first', 'lendkeep://overdue');

    const first = subscribeToLinks();
    first.unsubscribe();
    const second = subscribeToLinks();
    second.unsubscribe();

    expect([first.receivedUrls, second.receivedUrls]).toEqual([['lendkeep://overdue'], []]);
  });

  test('Android stores no unredacted snapshot', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createShortcuts().publishSnapshot({ people: [], entries: [] });

    expect(ExtensionStorage).not.toHaveBeenCalled();
  });
});

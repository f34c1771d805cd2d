import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform, Settings } from 'react-native';

// A UserDefaults suite that is not an app group is stored in the app's own container, which the widget cannot read.
const SNAPSHOT_SUITE = 'app.lendkeep.shortcuts';
const SNAPSHOT_KEY = 'shortcutSnapshot';

// An App Intent stores `{ id, url }` in the standard UserDefaults, which React Native's Settings reads and observes.
const PENDING_LINK_KEY = 'pendingLink';

function createAppIntents() {
  // Clearing is asynchronous, and until it completes a change to any other key reports the link again.
  let deliveredLinkId = null;

  return {
    async publishSnapshot(snapshot) {
      new ExtensionStorage(SNAPSHOT_SUITE).set(SNAPSHOT_KEY, JSON.stringify(snapshot));
    },
    subscribeToLinks(listener) {
      function deliverPendingLink() {
        const link = Settings.get(PENDING_LINK_KEY);
        if (!link || link.id === deliveredLinkId) return;
        deliveredLinkId = link.id;
        // React Native drops null properties from a native method's arguments, so null would leave the link stored.
        Settings.set({ [PENDING_LINK_KEY]: '' });
        listener(link.url);
      }
      const watchId = Settings.watchKeys(PENDING_LINK_KEY, deliverPendingLink);
      deliverPendingLink();
      return () => Settings.clearWatch(watchId);
    },
  };
}

// Android's launcher shortcuts are static links. They arrive through Linking and read no snapshot.
const launcherShortcuts = {
  publishSnapshot: async () => {},
  subscribeToLinks: () => () => {},
};

/**
 * `publishSnapshot(snapshot)` stores the data that App Intents answer from. `subscribeToLinks(listener)` delivers each
 * link that an intent leaves, once, including one left before the call; it returns the unsubscribe function.
 */
export function createShortcuts() {
  return Platform.OS === 'ios' ? createAppIntents() : launcherShortcuts;
}

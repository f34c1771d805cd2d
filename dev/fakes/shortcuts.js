/** Keeps the last published snapshot. `sendLink(url)` acts as an App Intent that opens the app. */
export function createFakeShortcuts() {
  let snapshot = { people: [], entries: [] };
  let pendingUrl = null;
  let listener = null;

  function deliverPendingLink() {
    if (!listener || !pendingUrl) return;
    const url = pendingUrl;
    pendingUrl = null;
    listener(url);
  }

  return {
    async publishSnapshot(nextSnapshot) {
      snapshot = JSON.parse(JSON.stringify(nextSnapshot));
    },
    subscribeToLinks(nextListener) {
      listener = nextListener;
      deliverPendingLink();
      return () => {
        listener = null;
      };
    },
    getSnapshot: () => snapshot,
    sendLink(url) {
      pendingUrl = url;
      deliverPendingLink();
    },
  };
}

/** Keeps the last published snapshot, as the JSON that a widget would read, and notifies subscribers of each. */
export function createFakeWidgets() {
  const listeners = new Set();
  let snapshot = { entries: [] };
  return {
    async publishSnapshot(nextSnapshot) {
      snapshot = JSON.parse(JSON.stringify(nextSnapshot));
      listeners.forEach((listener) => listener());
    },
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

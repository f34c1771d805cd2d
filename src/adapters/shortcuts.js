export function createShortcuts() {
  return {};
}

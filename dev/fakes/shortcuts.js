export function createFakeShortcuts() {
  return {};
}

export function createBrowserFiles() {
  return {};
}

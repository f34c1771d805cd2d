export function createBrowserImages() {
  return {};
}

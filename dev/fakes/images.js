export function createFakeImages() {
  return {};
}

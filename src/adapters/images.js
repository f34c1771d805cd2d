export function createImages() {
  return {};
}

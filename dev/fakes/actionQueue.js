export function createFakeActionQueue() {
  return {};
}

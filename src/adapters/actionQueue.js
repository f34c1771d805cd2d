export function createActionQueue() {
  return {};
}

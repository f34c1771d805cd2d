export function createFakeContacts() {
  return {};
}

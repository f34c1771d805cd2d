export function createBrowserContacts() {
  return {};
}

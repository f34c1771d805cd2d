export function createPrinter() {
  return {};
}

export default function RestorePurchaseRow() {
  return null;
}

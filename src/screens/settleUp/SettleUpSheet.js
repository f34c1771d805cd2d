export default function SettleUpSheet() {
  return null;
}

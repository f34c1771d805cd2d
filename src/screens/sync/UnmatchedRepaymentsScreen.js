export default function UnmatchedRepaymentsScreen() {
  return null;
}

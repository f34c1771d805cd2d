export default function SyncStatusLine() {
  return null;
}

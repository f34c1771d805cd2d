export default function CloudSyncRow() {
  return null;
}

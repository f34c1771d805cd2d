export default function CloudSyncScreen() {
  return null;
}

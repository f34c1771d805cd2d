export default function PersonDetailScreen() {
  return null;
}

export default function PhotoViewerScreen() {
  return null;
}

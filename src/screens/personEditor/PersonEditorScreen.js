export default function PersonEditorScreen() {
  return null;
}

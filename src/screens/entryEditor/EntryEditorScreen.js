export default function EntryEditorScreen() {
  return null;
}

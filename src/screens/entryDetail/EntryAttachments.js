export default function EntryAttachments() {
  return null;
}

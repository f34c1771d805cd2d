export default function NextReminderRow() {
  return null;
}

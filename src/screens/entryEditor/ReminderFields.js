export default function ReminderFields() {
  return null;
}

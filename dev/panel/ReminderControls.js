export default function ReminderControls() {
  return null;
}

export default function NotificationStatusRow() {
  return null;
}

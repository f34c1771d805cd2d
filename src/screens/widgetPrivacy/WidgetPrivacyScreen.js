export default function WidgetPrivacyScreen() {
  return null;
}

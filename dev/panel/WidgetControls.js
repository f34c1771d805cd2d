export default function WidgetControls() {
  return null;
}

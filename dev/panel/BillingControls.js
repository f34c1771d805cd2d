export default function BillingControls() {
  return null;
}

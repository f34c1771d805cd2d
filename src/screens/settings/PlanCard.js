export default function PlanCard() {
  return null;
}

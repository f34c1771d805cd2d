export default function ShareMessageSheet() {
  return null;
}

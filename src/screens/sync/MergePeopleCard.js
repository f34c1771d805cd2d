export default function MergePeopleCard() {
  return null;
}

export default function MergePeopleSheet() {
  return null;
}

export default function ExportCsvRow() {
  return null;
}

/** Stores the HTML in place of a PDF, and records `{ html, path, page }` in `printedDocuments`. */
export function createFakePrinter(files) {
  const printedDocuments = [];
  return {
    printedDocuments,

    async printToFile(html, path, page) {
      await files.writeText(path, html);
      printedDocuments.push({ html, path, page });
    },
  };
}

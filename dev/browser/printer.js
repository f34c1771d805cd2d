/** A web page cannot write a PDF, so this stores the HTML, which the browser's sharing stand-in displays and prints. */
export function createBrowserPrinter(files) {
  return { printToFile: (html, path) => files.writeText(path, html) };
}

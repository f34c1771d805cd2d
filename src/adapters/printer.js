import { printToFileAsync } from 'expo-print';

export function createPrinter(files) {
  return {
    /**
     * Renders `html` to a PDF at `path`. `width`, `height` and `margin` are in points. iOS applies `margin`; Android
     * ignores it and applies the `@page` rule of `html`.
     */
    async printToFile(html, path, { width, height, margin }) {
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      // Without textZoom, Android scales the page's text by the system font size.
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      await files.importFile(uri, path);
    },
  };
}

import { COLORS } from '../../src/constants/theme';

const { light: colors } = COLORS;
const DIALOG_STYLE = `box-sizing: border-box; width: min(840px, 94vw); max-width: none; padding: 16px; border: 0;
  border-radius: 16px; background: ${colors['surface-raised']}; color: ${colors.foreground}; font: 15px system-ui`;
const BUTTON_STYLE = `min-height: 44px; margin: 12px 8px 0 0; padding: 0 20px; border: 0; border-radius: 12px;
  background: ${colors.primary}; color: ${colors['primary-foreground']}; font: bold 15px system-ui; cursor: pointer`;
const PAGE_WIDTH_PX = 794;

function createElement(tagName, style, properties) {
  return Object.assign(document.createElement(tagName), { style, ...properties });
}

/** Shows `children` in a modal dialog, in place of the system share sheet, and resolves when it closes. */
function showDialog(title, children) {
  const dialog = createElement('dialog', DIALOG_STYLE, { ariaLabel: title });
  dialog.append(
    createElement('h2', 'margin: 0 0 12px; font-size: 15px; overflow-wrap: anywhere', { textContent: title }),
    ...children,
    createElement('button', BUTTON_STYLE, { textContent: 'Done', onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => dialog.addEventListener('close', resolve)).then(() => dialog.remove());
}

/** The browser printer stores a document as HTML. The browser's print dialog converts it to a PDF. */
function showPrintedDocument(fileName, html) {
  const frame = createElement('iframe', 'display: block; width: 100%; height: 72vh; border: 0; background: white', {
    title: 'PDF preview',
    srcdoc: html,
    onload() {
      const zoom = Math.min(1, frame.clientWidth / PAGE_WIDTH_PX);
      const textContent = `@media screen { body { zoom: ${zoom}; padding: 56px } }`;
      frame.contentDocument.head.append(createElement('style', '', { textContent }));
    },
  });
  const printButton = createElement('button', BUTTON_STYLE, {
    textContent: 'Print or save as PDF',
    onclick: () => frame.contentWindow.print(),
  });
  return showDialog(fileName, [frame, printButton]);
}

function downloadBlob(fileName, blob) {
  const href = URL.createObjectURL(blob);
  createElement('a', '', { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Shows a shared text or PDF in a dialog, and downloads any other file. */
export function createBrowserSharing(files) {
  return {
    async shareFile(path, { mimeType }) {
      const fileName = path.split('/').pop();
      const blob = new Blob([await files.readBytes(path)], { type: mimeType });
      if (mimeType === 'application/pdf') await showPrintedDocument(fileName, await blob.text());
      else downloadBlob(fileName, blob);
    },

    shareText(text) {
      const paragraph = createElement('p', 'margin: 0; white-space: pre-wrap', { textContent: text });
      return showDialog('Share sheet (browser stand-in)', [paragraph]);
    },
  };
}

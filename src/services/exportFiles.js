import { EXPORTS_DIRECTORY } from '../domain/filePaths';

/**
 * Removes the backups, PDFs and CSV files that were written for the share sheet. They cannot be removed when the sheet
 * closes, because on Android the receiving app reads the file after that.
 */
export async function clearExportFiles({ files }) {
  for (const path of await files.listFiles(EXPORTS_DIRECTORY)) await files.removeFile(path);
}

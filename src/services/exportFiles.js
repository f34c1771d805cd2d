import { AppError } from '../domain/errors';
import { EXPORTS_DIRECTORY } from '../domain/filePaths';

/**
 * Removes the backups, PDFs and CSV files that were written for the share sheet. They cannot be removed when the sheet
 * closes, because on Android the receiving app reads the file after that.
 */
export async function clearExportFiles({ files }) {
  for (const path of await files.listFiles(EXPORTS_DIRECTORY)) await files.removeFile(path);
}

/** Calls `writeFile` with a path in the exports directory, then opens the share sheet with that file. */
export async function shareExportFile(appContext, { fileName, mimeType, uti, writeFile }) {
  const path = `${EXPORTS_DIRECTORY}/${fileName}`;
  try {
    await writeFile(path);
  } catch (cause) {
    throw new AppError(`writing path ${path} failed`, { code: 'exportNotWritten', cause });
  }
  try {
    await appContext.sharing.shareFile(path, { mimeType, uti, title: fileName });
  } catch (cause) {
    throw new AppError(`sharing path ${path} failed`, { code: 'shareSheetFailed', cause });
  }
}

import {
  assertWithinBackupLimits,
  createBackupError,
  decodeManifest,
  decodePage,
  getPageName,
  MANIFEST_NAME,
} from '../../domain/backup/format';
import { getPhotoPath, PHOTOS_DIRECTORY } from '../../domain/filePaths';
import { RECORD_TYPES } from '../../domain/sync/records';
import { listZipEntries, readZipEntry } from './zipReader';

/**
 * Indexes `zipEntries` by their name relative to the manifest. A backup that was unzipped and zipped again on a
 * computer can be inside a directory, use backslashes and hold extra files. The names are only ever lookup keys.
 */
function indexByRelativeName(zipEntries) {
  const entriesByName = new Map(zipEntries.map((zipEntry) => [zipEntry.name.replaceAll('\\', '/'), zipEntry]));
  const [manifestName] = [...entriesByName.keys()]
    .filter((name) => `/${name}`.endsWith(`/${MANIFEST_NAME}`))
    .sort((first, second) => first.length - second.length);
  if (!manifestName) throw createBackupError('backupForeign', `the zip file has no ${MANIFEST_NAME}`);

  const rootPrefix = manifestName.slice(0, -MANIFEST_NAME.length);
  return new Map(
    [...entriesByName]
      .filter(([name]) => name.startsWith(rootPrefix))
      .map(([name, zipEntry]) => [name.slice(rootPrefix.length), zipEntry]),
  );
}

function listPages(pageCounts, entriesByName) {
  return RECORD_TYPES.flatMap((type) =>
    Array.from({ length: pageCounts[type] }, (_, index) => {
      const name = getPageName(type, index + 1);
      if (!entriesByName.has(name)) throw createBackupError('backupDamaged', `the zip file has no ${name}`);
      return { type, zipEntry: entriesByName.get(name) };
    }),
  );
}

/** Opens the backup at `path` for reading one page or photo at a time. `pages` lists parents before children. */
export async function openBackupArchive(files, path) {
  const zipEntries = await listZipEntries(files, path);
  const entriesByName = indexByRelativeName(zipEntries);
  const manifest = decodeManifest(await readZipEntry(files, path, entriesByName.get(MANIFEST_NAME)));
  const byteCount = zipEntries.reduce((sum, { size }) => sum + size, 0);
  assertWithinBackupLimits({ byteCount, fileCount: zipEntries.length });

  return {
    createdAt: manifest.createdAt,
    pages: listPages(manifest.pageCounts, entriesByName),
    photoCount: [...entriesByName.keys()].filter((name) => name.startsWith(`${PHOTOS_DIRECTORY}/`)).length,
    readPage: async ({ type, zipEntry }) => decodePage(type, await readZipEntry(files, path, zipEntry)),
    hasPhoto: (attachmentId) => entriesByName.has(getPhotoPath(attachmentId)),

    /** Returns null for a damaged photo, which must not keep the ledger from being restored. */
    async readPhoto(attachmentId) {
      try {
        return await readZipEntry(files, path, entriesByName.get(getPhotoPath(attachmentId)));
      } catch (error) {
        if (error.code === 'backupDamaged') return null;
        throw error;
      }
    },
  };
}

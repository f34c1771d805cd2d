import { createFile, deleteFile, downloadFile, fetchPermissionId, listFiles, updateFile } from './driveFiles';

/**
 * Returns a Map from each name to its distinct copies, `{ fileId, contentHash }`, and deletes identical ones. Every
 * device keeps the copy with the lowest id, so two devices cannot delete each other's.
 */
async function listDistinctCopies(client) {
  const files = await listFiles(client);
  files.sort((left, right) => (left.id < right.id ? -1 : 1));
  const copiesByName = new Map();
  for (const { id: fileId, name, sha256Checksum: contentHash = null } of files) {
    const copies = copiesByName.get(name) ?? [];
    const isRedundant = contentHash !== null && copies.some((copy) => copy.contentHash === contentHash);
    if (isRedundant) await deleteFile(client, fileId);
    else copiesByName.set(name, [...copies, { fileId, contentHash }]);
  }
  return copiesByName;
}

/**
 * The `SyncStore` over the Drive app data folder. `client` is the result of `createDriveClient`.
 *
 * Drive allows several files with one name, which happens when two devices create it at once. Each `list` selects the
 * next copy in rotation, and `get` and `put` act on the selected copy only. Sync therefore merges each copy before it
 * overwrites it, the copies converge, and `list` deletes a copy only once it is identical to another.
 */
export function createDriveStore(client) {
  // Maps each name to the Drive ids of its copies, the selected one first.
  let fileIdsByName = null;
  let listCount = 0;

  async function list() {
    const copiesByName = await listDistinctCopies(client);
    const files = [];
    fileIdsByName = new Map();
    for (const [name, copies] of copiesByName) {
      const selectedCopy = copies[listCount % copies.length];
      const otherCopies = copies.filter((copy) => copy !== selectedCopy);
      fileIdsByName.set(name, [selectedCopy.fileId, ...otherCopies.map(({ fileId }) => fileId)]);
      files.push({ id: name, contentHash: selectedCopy.contentHash });
    }
    listCount += 1;
    return files;
  }

  async function getFileIds(name) {
    if (!fileIdsByName) await list();
    return fileIdsByName.get(name) ?? [];
  }

  return {
    providerName: 'Google Drive',
    list,
    getAccountId: () => fetchPermissionId(client),
    connect: client.authorize,
    async get(name) {
      const [fileId] = await getFileIds(name);
      return fileId ? downloadFile(client, fileId) : null;
    },
    async put(name, bytes) {
      const [fileId, ...otherFileIds] = await getFileIds(name);
      if (fileId && (await updateFile(client, fileId, bytes))) return;
      const createdFileId = await createFile(client, name, bytes);
      fileIdsByName.set(name, [createdFileId, ...otherFileIds]);
    },
    async remove(name) {
      for (const fileId of await getFileIds(name)) await deleteFile(client, fileId);
      fileIdsByName.delete(name);
    },
  };
}

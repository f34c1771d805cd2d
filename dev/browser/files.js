import { getDocumentAsync } from 'expo-document-picker';
import { assertManagedDirectory, parseFilePath } from '../../src/domain/filePaths';

async function getDirectoryHandle(directory) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directory, { create: true });
}

async function getFileHandle(path, options) {
  const { directory, name } = parseFilePath(path);
  return (await getDirectoryHandle(directory)).getFileHandle(name, options);
}

async function getBlob(path) {
  return (await getFileHandle(path)).getFile();
}

async function exists(path) {
  try {
    await getFileHandle(path);
    return true;
  } catch (error) {
    if (error.name === 'NotFoundError') return false;
    throw error;
  }
}

async function readBlob(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** The `files` adapter on the browser's origin private file system, so photos survive a reload. */
export function createBrowserFiles() {
  // An object URL is a snapshot, so it is dropped when its file changes.
  const objectUrlByPath = new Map();

  async function writeAt(path, position, data) {
    const handle = await getFileHandle(path, { create: true });
    const writable = await handle.createWritable({ keepExistingData: position > 0 });
    await writable.write({ type: 'write', position, data });
    await writable.close();
    objectUrlByPath.delete(path);
  }

  async function copyFile(sourceUri, path) {
    await writeAt(path, 0, await (await fetch(sourceUri)).blob());
  }

  return {
    async getUri(path) {
      if (!(await exists(path))) return null;
      if (!objectUrlByPath.has(path)) objectUrlByPath.set(path, URL.createObjectURL(await getBlob(path)));
      return objectUrlByPath.get(path);
    },
    exists,
    getSize: async (path) => (await getBlob(path)).size,
    readBytes: async (path) => readBlob(await getBlob(path)),
    readRange: async (path, offset, length) => readBlob((await getBlob(path)).slice(offset, offset + length)),
    writeBytes: (path, bytes) => writeAt(path, 0, bytes),
    writeText: (path, text) => writeAt(path, 0, text),
    appendBytes: async (path, bytes) => writeAt(path, (await getBlob(path)).size, bytes),
    copyFile,
    importFile: copyFile,

    async removeFile(path) {
      if (!(await exists(path))) return;
      const { directory, name } = parseFilePath(path);
      await (await getDirectoryHandle(directory)).removeEntry(name);
      objectUrlByPath.delete(path);
    },

    async listFiles(directory) {
      assertManagedDirectory(directory);
      const names = await Array.fromAsync((await getDirectoryHandle(directory)).keys());
      return names.map((name) => `${directory}/${name}`);
    },

    async pickFile() {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      return canceled ? null : { name: assets[0].name, byteCount: assets[0].size, sourceUri: assets[0].uri };
    },
  };
}

import { assertManagedDirectory, parseFilePath } from '../../src/domain/filePaths';

/** An in-memory `files` adapter. `readText`, `addTemporaryFile`, `setPickedFile` and `setDiskFull` are for tests. */
export function createFakeFiles() {
  const bytesByPath = new Map();
  const bytesByTemporaryUri = new Map();
  let temporaryFileCount = 0;
  let pickedFile = null;
  let isDiskFull = false;

  function hasFile(path) {
    parseFilePath(path);
    return bytesByPath.has(path);
  }

  function getBytes(path) {
    if (!hasFile(path)) throw new Error(`file ${path} does not exist`);
    return bytesByPath.get(path);
  }

  function storeBytes(path, bytes) {
    parseFilePath(path);
    if (isDiskFull) throw new Error(`cannot write ${path}: no space left on device`);
    bytesByPath.set(path, bytes);
  }

  function addTemporaryFile(bytes) {
    temporaryFileCount += 1;
    const sourceUri = `file:///temporary/${temporaryFileCount}`;
    bytesByTemporaryUri.set(sourceUri, new Uint8Array(bytes));
    return sourceUri;
  }

  async function copyFile(sourceUri, path) {
    if (!bytesByTemporaryUri.has(sourceUri)) throw new Error(`temporary file ${sourceUri} does not exist`);
    storeBytes(path, bytesByTemporaryUri.get(sourceUri));
  }

  return {
    getUri: async (path) => (hasFile(path) ? `file:///app/${path}` : null),
    exists: async (path) => hasFile(path),
    getSize: async (path) => getBytes(path).length,
    readBytes: async (path) => getBytes(path).slice(),
    readRange: async (path, offset, length) => getBytes(path).slice(offset, offset + length),
    writeBytes: async (path, bytes) => storeBytes(path, new Uint8Array(bytes)),
    writeText: async (path, text) => storeBytes(path, new TextEncoder().encode(text)),

    async appendBytes(path, bytes) {
      const existingBytes = getBytes(path);
      const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      combinedBytes.set(existingBytes);
      combinedBytes.set(bytes, existingBytes.length);
      storeBytes(path, combinedBytes);
    },

    copyFile,

    async importFile(sourceUri, path) {
      await copyFile(sourceUri, path);
      bytesByTemporaryUri.delete(sourceUri);
    },

    async removeFile(path) {
      if (hasFile(path)) bytesByPath.delete(path);
    },

    async listFiles(directory) {
      assertManagedDirectory(directory);
      return [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
    },

    async pickFile() {
      if (!pickedFile) return null;
      const { name, bytes } = pickedFile;
      return { name, byteCount: bytes.length, sourceUri: addTemporaryFile(bytes) };
    },

    /** Decodes the file as UTF-8, keeping a byte order mark. */
    readText: async (path) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(getBytes(path)),
    addTemporaryFile,

    /** Sets the `{ name, bytes }` that the user chooses in `pickFile`. With null, the user cancels. */
    setPickedFile(file) {
      pickedFile = file;
    },

    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}

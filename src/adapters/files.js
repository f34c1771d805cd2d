import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { assertManagedDirectory, parseFilePath, PHOTOS_DIRECTORY } from '../domain/filePaths';

function getDirectory(directory) {
  return new Directory(directory === PHOTOS_DIRECTORY ? Paths.document : Paths.cache, directory);
}

function getFile(path) {
  const { directory, name } = parseFilePath(path);
  return new File(getDirectory(directory), name);
}

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfPresent(file) {
  if (file.exists) file.delete();
}

// `File.write` is not atomic. Writing elsewhere and moving keeps a full disk from leaving half a file at `path`.
async function writeAtomically(path, content) {
  const destination = prepareDestination(path);
  const pendingUri = Paths.join(Paths.cache, 'pending-write');
  try {
    const pendingFile = new File(pendingUri);
    pendingFile.write(content);
    pendingFile.moveSync(destination, { overwrite: true });
  } finally {
    removeIfPresent(new File(pendingUri));
  }
}

function withHandle(file, mode, operation) {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

/**
 * Files by relative path: `photos/<name>` in the documents directory and `exports/<name>` in the cache. Paths are
 * relative because the iOS container moves on every app update. Every method rejects for any other path.
 */
export function createFiles() {
  return {
    async getUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    exists: async (path) => getFile(path).exists,
    getSize: async (path) => withHandle(getFile(path), FileMode.ReadOnly, (handle) => handle.size),
    readBytes: async (path) => getFile(path).bytes(),

    /** Returns up to `length` bytes from `offset`; fewer at the end of the file. */
    async readRange(path, offset, length) {
      return withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      });
    },

    writeBytes: writeAtomically,
    writeText: writeAtomically,

    /** Appends to an existing file. On iOS a handle throws on a full disk, where `write({ append })` would crash. */
    async appendBytes(path, bytes) {
      withHandle(getFile(path), FileMode.Append, (handle) => handle.writeBytes(bytes));
    },

    /** Moves the temporary file at `sourceUri` to `path`. */
    async importFile(sourceUri, path) {
      await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
    },

    removeFile: async (path) => removeIfPresent(getFile(path)),

    async listFiles(directoryName) {
      assertManagedDirectory(directoryName);
      const directory = getDirectory(directoryName);
      return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
    },

    /** Shows the system's file picker. Returns `{ name, byteCount, sourceUri }`, or null if it is cancelled. */
    async pickFile() {
      // Providers disagree on the MIME type of a zip file, so a filter would grey out valid backups. The picker's own
      // copy runs on Android's main thread, where a large file would freeze the app.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      return canceled ? null : { name: assets[0].name, byteCount: assets[0].size ?? 0, sourceUri: assets[0].uri };
    },

    /** Copies a picked file to `path`. On Android `sourceUri` is the user's own file, so it must never be moved. */
    async copyFile(sourceUri, path) {
      await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
    },
  };
}

import { deflateSync, Zip, ZipPassThrough } from 'fflate';
import { assertWithinBackupLimits } from '../../domain/backup/format';

const DEFLATE_METHOD = 8;

/**
 * A file that is deflated in one step. `Zip` retains every file until the end, and fflate's own `ZipDeflate` holds a
 * compression buffer, so memory would grow with the file count.
 */
class DeflatedFile extends ZipPassThrough {
  constructor(name, level) {
    super(name);
    this.compression = DEFLATE_METHOD;
    this.level = level;
  }

  process(bytes, isFinal) {
    this.ondata(null, deflateSync(bytes, { level: this.level }), isFinal);
  }
}

/** Creates a zip file at `path` and appends to it file by file, so that only one file is in memory at a time. */
export async function createZipWriter(files, path) {
  const pendingChunks = [];
  const totals = { fileCount: 0, zipByteCount: 0, contentByteCount: 0 };
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      await files.appendBytes(path, chunk);
      totals.zipByteCount += chunk.length;
    }
    // A restore applies the limits to the zip file and to its content, so no backup is made that it would refuse.
    const byteCount = Math.max(totals.zipByteCount, totals.contentByteCount);
    assertWithinBackupLimits({ byteCount, fileCount: totals.fileCount });
  }

  await files.writeBytes(path, new Uint8Array(0));
  return {
    /** `level` is the deflate level. Level 0 suits bytes that are already compressed. */
    async addFile(name, bytes, level) {
      const file = new DeflatedFile(name, level);
      zip.add(file);
      file.push(bytes, true);
      totals.fileCount += 1;
      totals.contentByteCount += bytes.length;
      await flushChunks();
    },

    /** Writes the central directory and returns the size of the zip file in bytes. */
    async finish() {
      zip.end();
      await flushChunks();
      return totals.zipByteCount;
    },
  };
}

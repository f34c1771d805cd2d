import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { assertWithinBackupLimits, createBackupError, MAX_ARCHIVED_FILE_BYTES } from '../../domain/backup/format';

// Files are located through the central directory (PKWARE APPNOTE 4.3). fflate's streaming `Unzip` scans for
// signatures instead, which can occur inside a photo, and it checks neither CRC-32 values nor truncation.

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands at most 1,032 times, which bounds the output of one chunk.
const INFLATE_CHUNK_LENGTH = 32_768;

function createLittleEndianReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    getUint16: (offset) => view.getUint16(offset, true),
    getUint32: (offset) => view.getUint32(offset, true),
    hasRecord: (record, offset) =>
      offset + record.length <= bytes.length && view.getUint32(offset, true) === record.signature,
  };
}

async function readEndRecord(files, path, byteCount) {
  const tailOffset = Math.max(0, byteCount - END_RECORD.length - MAX_COMMENT_LENGTH);
  const tail = await files.readRange(path, tailOffset, byteCount - tailOffset);
  const { getUint16, getUint32, hasRecord } = createLittleEndianReader(tail);
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset -= 1) {
    if (hasRecord(END_RECORD, offset)) {
      return { fileCount: getUint16(offset + 10), length: getUint32(offset + 12), offset: getUint32(offset + 16) };
    }
  }
  const head = await files.readRange(path, 0, LOCAL_HEADER.length);
  const isZipPrefix = byteCount === 0 || createLittleEndianReader(head).hasRecord(LOCAL_HEADER, 0);
  throw createBackupError(isZipPrefix ? 'backupTruncated' : 'backupForeign', `${path} has no zip end record`);
}

function parseCentralDirectory(bytes, fileCount) {
  const { getUint16, getUint32, hasRecord } = createLittleEndianReader(bytes);
  const zipEntries = [];
  let offset = 0;
  while (zipEntries.length < fileCount) {
    if (!hasRecord(CENTRAL_HEADER, offset)) {
      throw createBackupError('backupDamaged', `the central directory has no header at offset ${offset}`);
    }
    const nameOffset = offset + CENTRAL_HEADER.length;
    const nameEndOffset = nameOffset + getUint16(offset + 28);
    zipEntries.push({
      name: strFromU8(bytes.subarray(nameOffset, nameEndOffset)),
      isEncrypted: (getUint16(offset + 8) & ENCRYPTED_FLAG) !== 0,
      method: getUint16(offset + 10),
      crc: getUint32(offset + 16),
      compressedSize: getUint32(offset + 20),
      size: getUint32(offset + 24),
      headerOffset: getUint32(offset + 42),
    });
    offset = nameEndOffset + getUint16(offset + 30) + getUint16(offset + 32);
  }
  return zipEntries;
}

/** Returns a description of each file in the zip file at `path`, for `readZipEntry`. */
export async function listZipEntries(files, path) {
  const byteCount = await files.getSize(path);
  assertWithinBackupLimits({ byteCount });
  const directory = await readEndRecord(files, path, byteCount);
  if (directory.offset === ZIP64_MARKER) throw createBackupError('backupUnsupportedZip', `${path} uses ZIP64`);
  if (directory.length > MAX_ARCHIVED_FILE_BYTES || directory.offset + directory.length > byteCount) {
    throw createBackupError('backupDamaged', `${path} has the central directory ${JSON.stringify(directory)}`);
  }
  return parseCentralDirectory(await files.readRange(path, directory.offset, directory.length), directory.fileCount);
}

/** Returns exactly `size` inflated bytes. Throws as soon as the output exceeds `size`. */
function inflateToSize(compressedBytes, size) {
  const output = new Uint8Array(size);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_LENGTH) {
    const endOffset = offset + INFLATE_CHUNK_LENGTH;
    inflate.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
  }
  return output;
}

// fflate computes CRC-32 only as a property of a file that is being zipped.
function computeCrc(bytes) {
  const file = new ZipPassThrough('');
  file.ondata = () => {};
  file.push(bytes, true);
  return file.crc >>> 0;
}

function decompressZipEntry({ name, method, size, crc }, compressedBytes) {
  let bytes;
  try {
    bytes = method === STORED_METHOD ? compressedBytes : inflateToSize(compressedBytes, size);
  } catch (error) {
    throw createBackupError('backupDamaged', `${name} does not inflate to ${size} bytes`, error);
  }
  if (computeCrc(bytes) !== crc) throw createBackupError('backupDamaged', `${name} does not match CRC-32 ${crc}`);
  return bytes;
}

/** Returns the verified bytes of `zipEntry`, an element of the result of `listZipEntries`. */
export async function readZipEntry(files, path, zipEntry) {
  const { name, isEncrypted, method, size, compressedSize, headerOffset } = zipEntry;
  if (isEncrypted) throw createBackupError('backupEncrypted', `${name} is encrypted`);
  const usesZip64 = [size, compressedSize, headerOffset].includes(ZIP64_MARKER);
  if (usesZip64 || ![STORED_METHOD, DEFLATE_METHOD].includes(method)) {
    throw createBackupError('backupUnsupportedZip', `${name} has method ${method} and usesZip64 ${usesZip64}`);
  }
  if (Math.max(size, compressedSize) > MAX_ARCHIVED_FILE_BYTES) {
    throw createBackupError('backupDamaged', `${name} has size ${size}, more than ${MAX_ARCHIVED_FILE_BYTES}`);
  }
  const header = createLittleEndianReader(await files.readRange(path, headerOffset, LOCAL_HEADER.length));
  if (!header.hasRecord(LOCAL_HEADER, 0)) {
    throw createBackupError('backupDamaged', `${name} has no local header at offset ${headerOffset}`);
  }
  const dataOffset = headerOffset + LOCAL_HEADER.length + header.getUint16(26) + header.getUint16(28);
  return decompressZipEntry(zipEntry, await files.readRange(path, dataOffset, compressedSize));
}

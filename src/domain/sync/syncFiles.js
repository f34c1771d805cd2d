import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import stringifyCanonically from 'fast-json-stable-stringify';
import { RECORD_TYPES } from './records';
import { RECORD_ID_PATTERN, validateRecord } from './recordValidation';

const MAX_RECORD_BYTE_COUNT = 1024 * 1024;
const RECORD_FILE_ID = new RegExp(`^(${RECORD_TYPES.join('|')})-(${RECORD_ID_PATTERN})\\.json$`);

export function getRecordFileId({ type, id }) {
  return `${type}-${id}.json`;
}

export function getPhotoFileId(attachmentId) {
  return `photo-${attachmentId}.jpg`;
}

/** Returns `{ type, id }`, or null when `fileId` does not name a record. */
export function parseRecordFileId(fileId) {
  const match = RECORD_FILE_ID.exec(fileId);
  return match && { type: match[1], id: match[2] };
}

/** Returns UTF-8 JSON with sorted keys, so that equal records have equal bytes on every device. */
export function encodeRecord(record) {
  return new TextEncoder().encode(stringifyCanonically(record));
}

export function getContentHash(bytes) {
  return bytesToHex(sha256(bytes));
}

/** Returns as `validateRecord`. A record that is stored under another record's `fileId` is corrupt. */
export function decodeRecordFile(fileId, bytes) {
  if (bytes.length > MAX_RECORD_BYTE_COUNT) return { problem: 'corrupt' };
  let value;
  try {
    value = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return { problem: 'corrupt' };
  }
  const result = validateRecord(value);
  return result.record && getRecordFileId(result.record) !== fileId ? { problem: 'corrupt' } : result;
}

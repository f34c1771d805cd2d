import * as v from 'valibot';
import { AppError } from '../errors';
import { RECORD_TYPES } from '../sync/records';
import { instantSchema, validateRecord } from '../sync/recordValidation';

// docs/backup.md specifies the format and its limits.

export const MAX_BACKUP_GIGABYTES = 4;
export const MAX_ARCHIVED_FILE_BYTES = 32_000_000;
export const MANIFEST_NAME = 'manifest.json';
export const RECORDS_PER_PAGE = 250;

const FORMAT_NAME = 'lendkeep-backup';
const FORMAT_VERSION = 1;
const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1_000_000_000;
const MAX_ARCHIVED_FILE_COUNT = 60_000;

const pageCountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_ARCHIVED_FILE_COUNT));
const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: instantSchema,
  pageCounts: v.object(Object.fromEntries(RECORD_TYPES.map((type) => [type, pageCountSchema]))),
});

export function createBackupError(code, message, cause) {
  return new AppError(message, { code, cause });
}

/** Returns `error` if the UI can already explain it, and otherwise wraps it under `code`. */
export function toBackupError(code, error) {
  return error instanceof AppError ? error : createBackupError(code, error.message, error);
}

/** Both limits keep a backup within the zip format's 32-bit fields, which every unzip tool reads. */
export function assertWithinBackupLimits({ byteCount, fileCount = 0 }) {
  if (byteCount <= MAX_BACKUP_BYTES && fileCount <= MAX_ARCHIVED_FILE_COUNT) return;
  throw new AppError(
    `byteCount ${byteCount} or fileCount ${fileCount} exceeds ${MAX_BACKUP_BYTES} or ${MAX_ARCHIVED_FILE_COUNT}`,
    { code: 'backupTooLarge', params: { gigabytes: MAX_BACKUP_GIGABYTES, fileCount: MAX_ARCHIVED_FILE_COUNT } },
  );
}

/** `pageNumber` starts at 1. */
export function getPageName(type, pageNumber) {
  return `records/${type}-${pageNumber}.jsonl`;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function encodeManifest({ createdAt, pageCounts }) {
  const manifest = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, createdAt, pageCounts };
  return new TextEncoder().encode(`${JSON.stringify(manifest, null, 2)}\n`);
}

/** Returns `{ createdAt, pageCounts }`. */
export function decodeManifest(bytes) {
  const value = parseJson(new TextDecoder().decode(bytes));
  if (value?.format !== FORMAT_NAME) {
    throw createBackupError('backupForeign', `${MANIFEST_NAME} does not have format ${FORMAT_NAME}`);
  }
  if (value.formatVersion > FORMAT_VERSION) {
    throw createBackupError('backupNewer', `formatVersion ${value.formatVersion} is above ${FORMAT_VERSION}`);
  }
  const { success, output, issues } = v.safeParse(manifestSchema, value);
  if (!success) throw createBackupError('backupDamaged', `${MANIFEST_NAME} is invalid: ${v.summarize(issues)}`);
  return output;
}

export function encodePage(records) {
  return new TextEncoder().encode(records.map((record) => `${JSON.stringify(record)}\n`).join(''));
}

/**
 * Returns `{ records, invalidRecordCount }` for a page of `type`. An invalid record is left out, as in sync, so that
 * it does not make the rest of the backup unusable. A restore never deletes, so only a person may be a tombstone.
 */
export function decodePage(type, bytes) {
  const text = new TextDecoder().decode(bytes).trim();
  const lines = text.split('\n', RECORDS_PER_PAGE + 1);
  if (lines.length > RECORDS_PER_PAGE) {
    throw createBackupError('backupDamaged', `a page of type ${type} has more than ${RECORDS_PER_PAGE} lines`);
  }
  const results = lines.map((line) => validateRecord(parseJson(line)));
  if (results.some(({ problem }) => problem === 'newer')) {
    throw createBackupError('backupNewer', `a record of type ${type} has a higher schemaVersion than this app`);
  }
  const records = results
    .map(({ record }) => record)
    .filter((record) => record?.type === type && (type === 'person' || record.deletedAt === null));
  return { records, invalidRecordCount: lines.length - records.length };
}

import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { pickBackupFile, previewRestore } from '../../../src/services/backup/restoreBackup';
import {
  createBackedUpLedger,
  previewBytes,
  readLedger,
  replaceBackupText,
  restoreBytes,
  rezipBackup,
} from '../../support/testBackups';
import { createTestContext } from '../../support/testContext';

const ENTRY_PAGE = 'records/entry-1.jsonl';
const CENTRAL_HEADER_LENGTH = 46;
const CENTRAL_HEADER_OFFSETS = { flags: 8, method: 10, crc: 16, size: 24, headerOffset: 42 };

let source, sourceLedger, appContext;

beforeAll(async () => {
  source = await createBackedUpLedger();
  sourceLedger = await readLedger(source.appContext);
});

beforeEach(async () => {
  appContext = await createTestContext();
});

/** Returns the backup with `field` of the central directory header of `name` overwritten by `fieldBytes`. */
function patchCentralHeader(name, field, fieldBytes) {
  const bytes = Buffer.from(source.backupBytes);
  bytes.set(fieldBytes, bytes.lastIndexOf(name) - CENTRAL_HEADER_LENGTH + CENTRAL_HEADER_OFFSETS[field]);
  return bytes;
}

const editText = (...edit) => replaceBackupText(source.backupBytes, ...edit);
const editFiles = (edit, zipOptions) => rezipBackup(source.backupBytes, edit, zipOptions);
const omitFile = (name) => editFiles(({ [name]: omittedBytes, ...files }) => files);
const renameFiles = (files, getName) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [getName(name), bytes]));

describe('a bad file', () => {
  test.each([
    ['an empty file', 'backupTruncated', () => []],
    ['the first half of a backup', 'backupTruncated', () => source.backupBytes.slice(0, 700)],
    ['a backup without its last byte', 'backupTruncated', () => source.backupBytes.slice(0, -1)],
    ['a CSV export', 'backupForeign', () => strToU8('id,person,direction\r\n')],
    ['a zip file without a manifest', 'backupForeign', () => zipSync({ 'a.txt': strToU8('a') })],
    ['a zip file with another manifest', 'backupForeign', () => zipSync({ 'manifest.json': strToU8('{}') })],
    ['a later format', 'backupNewer', () => editText('manifest.json', '"formatVersion": 1', '"formatVersion": 2')],
    ['a later record', 'backupNewer', () => editText(ENTRY_PAGE, '"schemaVersion":1', '"schemaVersion":2')],
    ['an invalid manifest', 'backupDamaged', () => editText('manifest.json', '"entry": 1', '"entry": -1')],
    ['a missing page', 'backupDamaged', () => omitFile(ENTRY_PAGE)],
    ['a page with too many lines', 'backupDamaged', () => editText(ENTRY_PAGE, '{', '{\n'.repeat(251))],
    ['a checksum mismatch', 'backupDamaged', () => patchCentralHeader(ENTRY_PAGE, 'crc', [0, 0, 0, 0])],
    ['a page larger than it declares', 'backupDamaged', () => patchCentralHeader(ENTRY_PAGE, 'size', [9, 0, 0, 0])],
    ['a page of 64 MiB', 'backupDamaged', () => patchCentralHeader(ENTRY_PAGE, 'size', [0, 0, 0, 4])],
    ['a wrong offset', 'backupDamaged', () => patchCentralHeader(ENTRY_PAGE, 'headerOffset', [1, 0, 0, 0])],
    ['content past 4 GB', 'backupTooLarge', () => patchCentralHeader(ENTRY_PAGE, 'size', [0, 0, 0, 0xf0])],
    ['an encrypted zip file', 'backupEncrypted', () => patchCentralHeader('manifest.json', 'flags', [1])],
    ['LZMA compression', 'backupUnsupportedZip', () => patchCentralHeader('manifest.json', 'method', [14])],
  ])('%s is refused with %s', async (_, code, getBytes) => {
    await expect(previewBytes(appContext, getBytes())).rejects.toMatchObject({ code });
  });

  test('past 4 GB is refused before it is copied', async () => {
    const pickedFile = { name: 'video.mov', byteCount: 4_000_000_001, sourceUri: 'content://unreadable' };

    await expect(previewRestore(appContext, pickedFile)).rejects.toMatchObject({ code: 'backupTooLarge' });
  });

  test('past 4 GB whose size the picker misreports is refused before it is read', async () => {
    jest.spyOn(appContext.files, 'getSize').mockResolvedValue(4_000_000_001);
    const readRange = jest.spyOn(appContext.files, 'readRange');

    await expect(previewBytes(appContext, source.backupBytes)).rejects.toMatchObject({ code: 'backupTooLarge' });
    expect(readRange).not.toHaveBeenCalled();
  });

  test('is removed from the cache', async () => {
    await expect(previewBytes(appContext, [1, 2, 3])).rejects.toMatchObject({ code: 'backupForeign' });

    expect(await appContext.files.listFiles('exports')).toEqual([]);
  });

  test('with any one byte changed is refused by cause or has the whole ledger', async () => {
    const expectedErrorCode = /^backup(Truncated|Foreign|Damaged|TooLarge|Encrypted|UnsupportedZip)$/;
    const indexArbitrary = fc.nat(source.backupBytes.length - 1);

    async function checkChangedByte(index, mask) {
      const bytes = source.backupBytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ mask : byte));
      const { code, addedCounts } = await previewBytes(appContext, bytes).catch((error) => error);
      if (code) expect(code).toMatch(expectedErrorCode);
      else expect(addedCounts).toMatchObject({ person: 1, entry: 1, repayment: 1 });
    }

    const property = fc.asyncProperty(indexArbitrary, fc.integer({ min: 1, max: 255 }), checkChangedByte);
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('a backup that was unzipped and zipped again', () => {
  const macMetadata = { '__MACOSX/backup/._manifest.json': Uint8Array.of(0), 'backup/.DS_Store': Uint8Array.of(0) };

  test.each([
    ['inside a directory, with macOS metadata', () => editFiles((files) => ({ ...macMetadata, backup: files }))],
    ['with backslashes', () => editFiles((files) => renameFiles(files, (name) => name.replace('/', '\\')))],
    ['in another order', () => editFiles((files) => Object.fromEntries(Object.entries(files).reverse()))],
    ['without compression', () => editFiles((files) => files, { level: 0 })],
    ['with a byte order mark and CRLF', () => editText(ENTRY_PAGE, /^(.*)\n/, '\ufeff$1\r\n')],
  ])('%s restores in full', async (_, getBytes) => {
    await restoreBytes(appContext, getBytes());

    expect(await readLedger(appContext)).toEqual(sourceLedger);
  });

  test('writes no file under a name from the archive', async () => {
    const extraFiles = { '../lendkeep.db': Uint8Array.of(1), 'photos/unreferenced.jpg': Uint8Array.of(1) };

    await restoreBytes(
      appContext,
      editFiles((files) => ({ ...files, ...extraFiles })),
    );

    expect(await appContext.files.listFiles('photos')).toEqual([source.attachment.localPath]);
  });
});

describe('a partly damaged backup', () => {
  test.each([
    ['an id that is a path', () => editText('records/attachment-1.jsonl', source.attachment.id, '../lendkeep')],
    ['a negative amount', () => editText('records/repayment-1.jsonl', ':2000,', ':-2000,')],
    ['a tombstone of an entry', () => editText(ENTRY_PAGE, '"deletedAt":null', '"deletedAt":1')],
  ])('counts %s as an invalid record', async (_, getBytes) => {
    expect(await previewBytes(appContext, getBytes())).toMatchObject({ invalidRecordCount: 1 });
  });

  test.each([
    ['missing', () => omitFile(source.attachment.localPath)],
    ['damaged', () => patchCentralHeader(source.attachment.localPath, 'crc', [0, 0, 0, 0])],
  ])('restores the records and counts a %s photo', async (_, getBytes) => {
    const summary = await restoreBytes(appContext, getBytes());

    expect(summary).toMatchObject({ addedCounts: { attachment: 0 }, missingPhotoCount: 1 });
    expect(await readLedger(appContext)).toEqual({ ...sourceLedger, photoBytes: [null] });
  });
});

test('returns null when the picker is cancelled', async () => {
  expect(await pickBackupFile(appContext)).toBeNull();
});

test('names the cause when the picked file cannot be copied', async () => {
  appContext.files.setDiskFull(true);

  await expect(previewBytes(appContext, source.backupBytes)).rejects.toMatchObject({ code: 'backupUnreadable' });
});

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { createFakeFiles } from '../../dev/fakes/files';
import { createFiles } from '../../src/adapters/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
function createRealFiles() {
  for (const item of [...new Directory(Paths.document).list(), ...new Directory(Paths.cache).list()]) item.delete();
  function addTemporaryFile(bytes) {
    const file = new File(Paths.cache, 'temporary');
    file.write(bytes);
    return file.uri;
  }
  return { ...createFiles(), addTemporaryFile };
}

const readAsArray = async (files, path) => [...(await files.readBytes(path))];

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['the files adapter', createRealFiles],
  ['the fake', createFakeFiles],
])('%s', (_, createSubject) => {
  let files;

  beforeEach(async () => {
    files = createSubject();
    await files.writeBytes('photos/a.jpg', Uint8Array.of(1, 2, 3));
  });

  test('replaces a file that exists', async () => {
    await files.writeBytes('photos/a.jpg', Uint8Array.of(9));

    expect(await readAsArray(files, 'photos/a.jpg')).toEqual([9]);
  });

  test('writes text as UTF-8', async () => {
    await files.writeText('exports/a.csv', '\ufeffé');

    expect(await readAsArray(files, 'exports/a.csv')).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  test('appends to a file', async () => {
    await files.appendBytes('photos/a.jpg', Uint8Array.of(4));

    expect(await readAsArray(files, 'photos/a.jpg')).toEqual([1, 2, 3, 4]);
  });

  test('returns the size in bytes', async () => {
    expect(await files.getSize('photos/a.jpg')).toBe(3);
  });

  test('shortens a range at the end of the file', async () => {
    expect([...(await files.readRange('photos/a.jpg', 1, 10))]).toEqual([2, 3]);
  });

  test('moves a temporary file over the destination', async () => {
    await files.importFile(files.addTemporaryFile(Uint8Array.of(7)), 'photos/a.jpg');

    expect(await readAsArray(files, 'photos/a.jpg')).toEqual([7]);
  });

  test('keeps the source of a copy', async () => {
    const sourceUri = files.addTemporaryFile(Uint8Array.of(7));

    await files.copyFile(sourceUri, 'exports/first.zip');
    await files.copyFile(sourceUri, 'photos/a.jpg');

    expect(await readAsArray(files, 'photos/a.jpg')).toEqual([7]);
  });

  test('has no URI for a missing file', async () => {
    expect(await files.getUri('photos/b.jpg')).toBeNull();
  });

  test('rejects reading a missing file', async () => {
    await expect(files.readBytes('photos/b.jpg')).rejects.toThrow('does not exist');
  });

  test('removes a file, also a second time', async () => {
    await files.removeFile('photos/a.jpg');
    await files.removeFile('photos/a.jpg');

    expect(await files.exists('photos/a.jpg')).toBe(false);
  });

  test('lists nothing in a directory that was never written', async () => {
    expect(await files.listFiles('exports')).toEqual([]);
  });

  test('lists a name with URI characters as it was written', async () => {
    await files.writeText('exports/Zoë #1 100%?.pdf', 'text');

    expect(await files.listFiles('exports')).toEqual(['exports/Zoë #1 100%?.pdf']);
  });

  test.each([
    'a.jpg',
    'photos',
    'photos/',
    'photos/..',
    'photos/../SQLite/lendkeep.db',
    'photos/..\\a.jpg',
    'photos/%2e%2e',
    '/photos/a.jpg',
    'SQLite/lendkeep.db',
    null,
  ])('refuses the path %p', async (path) => {
    await expect(files.writeText(path, 'text')).rejects.toThrow('path must name a file directly inside');
  });

  test('refuses to list another directory', async () => {
    await expect(files.listFiles('..')).rejects.toThrow('directory must be one of photos, exports');
  });
});

test.each([
  ['photos/a.jpg', 'file:///mock/document/photos/a.jpg'],
  ['exports/a.csv', 'file:///mock/cache/exports/a.csv'],
])('stores %s at %s', async (path, expectedUri) => {
  const files = createRealFiles();

  await files.writeText(path, 'text');

  expect(await files.getUri(path)).toBe(expectedUri);
});

test('leaves no partial file when a write fails', async () => {
  const files = createRealFiles();
  jest.spyOn(File.prototype, 'write').mockImplementation(function writeUntilFull() {
    this.create();
    throw new Error('No space left on device');
  });

  await expect(files.writeBytes('photos/a.jpg', Uint8Array.of(1))).rejects.toThrow('No space left');

  expect(await files.listFiles('photos')).toEqual([]);
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

test('returns the name, size and URI of a picked file', async () => {
  const asset = { name: 'backup.zip', uri: 'content://documents/1', size: 3, lastModified: 0 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await createFiles().pickFile()).toEqual({
    name: 'backup.zip',
    byteCount: 3,
    sourceUri: 'content://documents/1',
  });
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFiles().pickFile()).toBeNull();
});

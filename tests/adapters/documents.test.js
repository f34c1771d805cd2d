import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createFakeFiles } from '../../dev/fakes/files';
import { createPrinter } from '../../src/adapters/printer';
import { createSharing } from '../../src/adapters/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let files;

beforeEach(() => {
  files = createFakeFiles();
});

describe('sharing', () => {
  const OPTIONS = { mimeType: 'text/csv', uti: 'public.comma-separated-values-text', title: 'Entries' };

  beforeEach(() => files.writeText('exports/a.csv', 'id'));

  test('passes the file URI and its types to the share sheet', async () => {
    await createSharing(files).shareFile('exports/a.csv', OPTIONS);

    expect(shareAsync).toHaveBeenLastCalledWith('file:///app/exports/a.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: 'Entries',
    });
  });

  test('rejects a missing file', async () => {
    await expect(createSharing(files).shareFile('exports/b.csv', OPTIONS)).rejects.toThrow('exports/b.csv');
  });

  test('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

    await expect(createSharing(files).shareFile('exports/a.csv', OPTIONS)).rejects.toThrow('Another share request');
  });

  test('passes text as the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await createSharing(files).shareText('Hi Sam!');

    expect(share).toHaveBeenLastCalledWith({ message: 'Hi Sam!' });
  });

  test.each(['sharedAction', 'dismissedAction'])('reports no outcome for the result %s', async (action) => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action, activityType: null });

    await expect(createSharing(files).shareText('Hi Sam!')).resolves.toBeUndefined();
  });
});

describe('printer', () => {
  const PAGE = { width: 595, height: 842, margin: 42 };

  beforeEach(() => {
    const uri = files.addTemporaryFile(new TextEncoder().encode('%PDF'));
    printToFileAsync.mockResolvedValue({ uri, numberOfPages: 1 });
  });

  test('prints with the page size and margins, at a fixed text size', async () => {
    await createPrinter(files).printToFile('<p>Hi</p>', 'exports/Sam.pdf', PAGE);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Hi</p>',
      width: 595,
      height: 842,
      margins: { top: 42, right: 42, bottom: 42, left: 42 },
      textZoom: 100,
    });
  });

  test('moves the randomly named PDF to the given path', async () => {
    await createPrinter(files).printToFile('<p>Hi</p>', 'exports/Sam.pdf', PAGE);

    expect(await files.readText('exports/Sam.pdf')).toBe('%PDF');
  });

  test('rejects when rendering fails', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('An error occured while writing the PDF data'));

    await expect(createPrinter(files).printToFile('<p>Hi</p>', 'exports/Sam.pdf', PAGE)).rejects.toThrow('PDF data');
  });
});

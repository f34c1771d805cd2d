import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { getEntryDetail } from '../../src/services/entryQueries';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestAttachment } from '../support/testAttachments';
import { createTestContext, createTestEntry } from '../support/testContext';

let appContext;
let entry;

const getStoredAttachments = async () => (await getEntryDetail(appContext, entry.id)).attachments;

async function openEntryDetail() {
  await renderApp(appContext);
  await pressControl(/Concert tickets/);
}

beforeEach(async () => {
  appContext = await createTestContext();
  entry = await createTestEntry(appContext);
});

describe('the gallery', () => {
  beforeEach(openEntryDetail);

  test('saves a cropped receipt at once', async () => {
    await pressControl('Add receipt');
    await pressControl('Choose one and crop it');

    expect(appContext.images.pickRequests).toMatchObject([{ source: 'library', allowsCropping: true }]);
    expect(screen.getByRole('button', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
  });

  test('replaces the add buttons with the limit at 10 attachments', async () => {
    appContext.images.setSelectionCount(10);

    await pressControl('Add photo');
    await pressControl('Choose from your library');

    expect(screen.getByText('An entry can have 10 photos and receipts at most.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
  });

  test('links to the system settings when camera permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    appContext.images.setCameraDenied(true);
    await pressControl('Add photo');
    await pressControl('Take a photo');

    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('reports a full disk and leaves the entry unchanged', async () => {
    appContext.files.setDiskFull(true);

    await pressControl('Add photo');
    await pressControl('Take a photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your free storage/);
    expect(await getStoredAttachments()).toEqual([]);
  });

  test('saves the photo of a pick during which Android destroyed the activity', async () => {
    appContext.images.destroyActivityOnNextPick();
    await pressControl('Add photo');
    await pressControl('Take a photo');

    screen.unmount();
    await renderApp(appContext);

    expect(await getStoredAttachments()).toMatchObject([{ kind: 'photo' }]);
  });
});

describe('the viewer of a photo and a receipt', () => {
  let receipt;

  beforeEach(async () => {
    await createTestAttachment(appContext, entry, 'photo');
    receipt = await createTestAttachment(appContext, entry, 'receipt');
    await openEntryDetail();
    await pressControl('Photo 1 of 2');
  });

  test('shares the attachment that was paged to', async () => {
    await pressControl('Next');

    await pressControl('Share');

    expect(appContext.sharing.sharedFiles).toMatchObject([{ path: receipt.localPath }]);
  });

  test('follows a swipe', async () => {
    const { width, height } = Dimensions.get('window');
    const nativeEvent = {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: width * 2, height },
      layoutMeasurement: { width, height },
    };

    await runAndSettle(() => fireEvent.scroll(screen.getByTestId('photoPager'), { nativeEvent }));

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('shows the remaining attachment after a confirmed deletion', async () => {
    await pressControl('Delete photo');
    await pressControl('Delete');

    expect(screen.getByRole('img', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
    expect(await getStoredAttachments()).toMatchObject([{ id: receipt.id }]);
  });

  test('closes when the last attachment is deleted', async () => {
    await pressControl('Delete photo');
    await pressControl('Delete');
    await pressControl('Delete receipt');
    await pressControl('Delete');

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  });
});

test('shows a placeholder without Share for a missing file', async () => {
  const attachment = await createTestAttachment(appContext, entry);
  await appContext.files.removeFile(attachment.localPath);
  await openEntryDetail();

  await pressControl('Photo 1 of 1, not on this device');

  expect(screen.getByText(/will appear once it has downloaded/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
});

import {
  deleteAttachment,
  getAttachmentUri,
  pickAttachments,
  resumeAttachmentPick,
  saveAttachments,
  shareAttachment,
} from '../../src/services/attachments';
import { sweepStagedAttachments, unstageAttachments } from '../../src/services/attachmentStaging';
import { deleteEntry, updateEntry } from '../../src/services/entries';
import { getEntryDetail } from '../../src/services/entryQueries';
import { createTestAttachment } from '../support/testAttachments';
import { createTestContext, createTestEntry } from '../support/testContext';

const PICK_REQUEST = { source: 'library', kind: 'receipt', allowsCropping: false, attachmentCount: 0 };

let appContext;
let entry;

const listPhotoFiles = () => appContext.files.listFiles('photos');
const getStoredAttachments = async () => (await getEntryDetail(appContext, entry.id)).attachments;

beforeEach(async () => {
  appContext = await createTestContext();
  entry = await createTestEntry(appContext);
});

describe('pickAttachments', () => {
  test('returns an attachment with a relative path named for its id', async () => {
    const [attachment] = await pickAttachments(appContext, PICK_REQUEST);

    const { id } = attachment;
    expect(attachment).toEqual({ id, kind: 'receipt', localPath: `photos/${id}.jpg`, width: 2048, height: 1536 });
  });

  test('returns no attachment when the user cancels', async () => {
    appContext.images.setSelectionCount(0);

    expect(await pickAttachments(appContext, PICK_REQUEST)).toEqual([]);
  });

  test('limits the selection to the remaining count', async () => {
    await pickAttachments(appContext, { ...PICK_REQUEST, attachmentCount: 7 });

    expect(appContext.images.pickRequests).toMatchObject([{ maxCount: 3 }]);
  });

  test('does not open the picker for an entry with 10 attachments', async () => {
    await expect(pickAttachments(appContext, { ...PICK_REQUEST, attachmentCount: 10 })).rejects.toMatchObject({
      code: 'tooManyAttachments',
    });
    expect(appContext.images.pickRequests).toEqual([]);
  });

  test('rejects a selection above the remaining count', async () => {
    appContext.images.setSelectionCount(4);

    await expect(pickAttachments(appContext, { ...PICK_REQUEST, attachmentCount: 7 })).rejects.toMatchObject({
      code: 'tooManyAttachments',
    });
  });

  test('releases the temporary copies', async () => {
    await pickAttachments(appContext, PICK_REQUEST);

    expect(appContext.images.temporaryUris.size).toBe(0);
  });

  test('leaves no file when the disk fills up during the second image', async () => {
    const { storeImage } = appContext.images;
    jest.spyOn(appContext.images, 'storeImage').mockImplementationOnce(async (sourceUri, path) => {
      const size = await storeImage(sourceUri, path);
      appContext.files.setDiskFull(true);
      return size;
    });
    appContext.images.setSelectionCount(2);

    await expect(pickAttachments(appContext, PICK_REQUEST)).rejects.toMatchObject({ code: 'photoNotStored' });
    expect(await listPhotoFiles()).toEqual([]);
  });
});

test('resumeAttachmentPick stages the image of a pick that outlived the activity', async () => {
  appContext.images.destroyActivityOnNextPick();
  pickAttachments(appContext, PICK_REQUEST);

  expect(await resumeAttachmentPick(appContext, PICK_REQUEST)).toMatchObject([{ kind: 'receipt' }]);
});

describe('saveAttachments', () => {
  test('adds the attachments to the entry in order', async () => {
    appContext.images.setSelectionCount(3);
    const attachments = await pickAttachments(appContext, PICK_REQUEST);

    await saveAttachments(appContext, entry.id, attachments);

    expect(await getStoredAttachments()).toMatchObject(attachments);
  });

  test('leaves only the image file', async () => {
    const attachment = await createTestAttachment(appContext, entry);

    expect(await listPhotoFiles()).toEqual([attachment.localPath]);
  });

  test('removes the files when the entry was deleted during the pick', async () => {
    const attachments = await pickAttachments(appContext, PICK_REQUEST);
    await deleteEntry(appContext, entry.id);

    await expect(saveAttachments(appContext, entry.id, attachments)).rejects.toMatchObject({ code: 'entryNotFound' });
    expect(await listPhotoFiles()).toEqual([]);
  });
});

test('unstageAttachments removes the files of a cancelled edit', async () => {
  const [attachment] = await pickAttachments(appContext, PICK_REQUEST);

  await unstageAttachments(appContext, [attachment.id]);

  expect(await listPhotoFiles()).toEqual([]);
});

describe('sweepStagedAttachments', () => {
  test('removes the files of a killed edit', async () => {
    await pickAttachments(appContext, PICK_REQUEST);

    await sweepStagedAttachments(appContext, []);

    expect(await listPhotoFiles()).toEqual([]);
  });

  test('keeps the file of a recovered draft', async () => {
    const [attachment] = await pickAttachments(appContext, PICK_REQUEST);

    await sweepStagedAttachments(appContext, [attachment.id]);

    expect(await appContext.files.exists(attachment.localPath)).toBe(true);
  });

  test('keeps a file whose row was committed just before the process ended', async () => {
    const addedAttachments = await pickAttachments(appContext, PICK_REQUEST);
    await updateEntry(appContext, entry.id, { addedAttachments });

    await sweepStagedAttachments(appContext, []);

    expect(await listPhotoFiles()).toEqual([addedAttachments[0].localPath]);
  });

  test('keeps a file that a sync or a restore wrote before its row', async () => {
    await appContext.files.writeBytes('photos/incoming.jpg', Uint8Array.of(1));

    await sweepStagedAttachments(appContext, []);

    expect(await listPhotoFiles()).toEqual(['photos/incoming.jpg']);
  });
});

describe('deleteAttachment', () => {
  test('removes the attachment from its entry', async () => {
    await deleteAttachment(appContext, await createTestAttachment(appContext, entry));

    expect(await getStoredAttachments()).toEqual([]);
  });

  test('leaves the file to the purge', async () => {
    const attachment = await createTestAttachment(appContext, entry);

    await deleteAttachment(appContext, attachment);

    expect(await listPhotoFiles()).toEqual([attachment.localPath]);
  });
});

test.each([null, 'photos/missing.jpg'])('getAttachmentUri returns null for localPath %s', async (localPath) => {
  expect(await getAttachmentUri(appContext, localPath)).toBeNull();
});

describe('shareAttachment', () => {
  test('shares the file as a JPEG', async () => {
    const attachment = await createTestAttachment(appContext, entry);

    await shareAttachment(appContext, attachment, 'Photo');

    expect(appContext.sharing.sharedFiles).toMatchObject([{ path: attachment.localPath, mimeType: 'image/jpeg' }]);
  });

  test('rejects when the file is missing', async () => {
    const attachment = await createTestAttachment(appContext, entry);
    await appContext.files.removeFile(attachment.localPath);

    await expect(shareAttachment(appContext, attachment, 'Photo')).rejects.toMatchObject({ code: 'photoMissing' });
  });
});

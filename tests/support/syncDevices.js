import { createFakeSyncStore } from '../../dev/fakes/syncStore';
import { getPhotoPath } from '../../src/domain/filePaths';
import { updateEntry } from '../../src/services/entries';
import { updateSettings } from '../../src/services/settings';
import { createTestContext } from './testContext';

/** Returns an app context with sync on, on the account of `peer` if one is given. It syncs only when told to. */
export async function createSyncedDevice(peer = null, options = {}) {
  const syncStore = peer ? peer.syncStore.createPeerStore() : createFakeSyncStore();
  const device = await createTestContext({ syncStore, ...options });
  await updateSettings(device, { syncEnabled: true });
  return device;
}

/** Runs one sync on each of `devices`, in order. */
export async function syncDevices(...devices) {
  for (const device of devices) await device.syncScheduler.syncNow();
}

/** Attaches a photo with the content `bytes` to `entry` and returns the attachment. */
export async function addTestPhoto(device, entry, bytes = Uint8Array.of(1, 2, 3)) {
  const id = device.createId();
  const attachment = { id, kind: 'photo', localPath: getPhotoPath(id), width: 4, height: 3 };
  await device.files.writeBytes(attachment.localPath, bytes);
  await updateEntry(device, entry.id, { addedAttachments: [attachment] });
  return attachment;
}

import { AppError } from '../../src/domain/errors';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/**
 * A picker in which the user selects `setSelectionCount(count)` images, 1 by default; 0 cancels. `pickRequests` records
 * the options of each pick and `temporaryUris` holds the picked images that have not been released.
 */
export function createFakeImages(files) {
  const pickRequests = [];
  const temporaryUris = new Set();
  let selectionCount = 1;
  let isCameraDenied = false;
  let isActivityDestroyedOnPick = false;
  let pendingUris = [];

  return {
    pickRequests,
    temporaryUris,

    async pickImages(options) {
      pickRequests.push(options);
      if (options.source === 'camera' && isCameraDenied) {
        throw new AppError('camera permission has status denied', { code: 'cameraDenied' });
      }
      const uris = Array.from({ length: selectionCount }, () => files.addTemporaryFile(JPEG_BYTES));
      uris.forEach((uri) => temporaryUris.add(uri));
      if (!isActivityDestroyedOnPick) return uris;

      isActivityDestroyedOnPick = false;
      pendingUris = uris;
      return new Promise(() => {});
    },

    async getPendingImages() {
      return pendingUris.splice(0);
    },

    async storeImage(sourceUri, path) {
      await files.importFile(sourceUri, path);
      return { width: 2048, height: 1536 };
    },

    async releaseImage(sourceUri) {
      temporaryUris.delete(sourceUri);
    },

    setSelectionCount(count) {
      selectionCount = count;
    },

    setCameraDenied(value) {
      isCameraDenied = value;
    },

    /** As on Android, the next pick never settles and its result goes to `getPendingImages`. */
    destroyActivityOnNextPick() {
      isActivityDestroyedOnPick = true;
    },
  };
}

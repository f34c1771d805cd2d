import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { getDownscaledSize } from '../domain/attachments';
import { AppError } from '../domain/errors';

const JPEG_QUALITY = 0.8;

async function launchCamera(options) {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError(`camera permission has status ${status}`, { code: 'cameraDenied' });
  try {
    return await launchCameraAsync(options);
  } catch (cause) {
    // Before Android 10 the launch also requests storage permission, and rejects with this code if it is denied.
    const code = cause.code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'cameraDenied' : 'cameraUnavailable';
    throw new AppError(`launchCameraAsync rejected with ${cause.code}`, { code, cause });
  }
}

function getAssetUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

/** Re-encoding copies no EXIF data, so the result has no location. Returns `{ uri, width, height }`. */
async function encodeJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    // The picker may report a size of 0, so the size is read from the decoded image.
    image = await context.renderAsync();
    const size = getDownscaledSize(image);
    if (size) {
      image.release();
      image = await context.resize(size).renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded 12-megapixel image holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}

export function createImages(files) {
  return {
    /**
     * Opens the `camera` or the `library` and returns the URIs of temporary copies, or none if the user cancels. The
     * system's library picker needs no permission. Cropping limits the selection to one image.
     */
    async pickImages({ source, allowsCropping, maxCount }) {
      const options = { mediaTypes: ['images'], allowsEditing: allowsCropping };
      if (source === 'camera') return getAssetUris(await launchCamera(options));

      const allowsMultipleSelection = !allowsCropping && maxCount > 1;
      const result = await launchImageLibraryAsync({ ...options, allowsMultipleSelection, selectionLimit: maxCount });
      return getAssetUris(result);
    },

    /** Returns, once, the URIs of a pick during which Android destroyed the activity. */
    async getPendingImages() {
      return getAssetUris(await getPendingResultAsync());
    },

    /** Stores a picked image at `path` as a size-limited JPEG and returns its `{ width, height }`. */
    async storeImage(sourceUri, path) {
      const { uri, width, height } = await encodeJpeg(sourceUri);
      await files.importFile(uri, path);
      return { width, height };
    },

    /** Deletes the temporary copy of a picked image, which still has its location data. */
    async releaseImage(sourceUri) {
      const file = new File(sourceUri);
      if (file.exists) file.delete();
    },
  };
}

import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createImages } from '../../src/adapters/images';

const mockCachedUris = new Set();

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { exists: mockCachedUris.has(uri), delete: () => mockCachedUris.delete(uri) };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/a.heic', width: 0, height: 0 }] };
const CANCELLED_RESULT = { canceled: true, assets: null };
const CAMERA_REQUEST = { source: 'camera', allowsCropping: true, maxCount: 10 };
const LIBRARY_REQUEST = { source: 'library', allowsCropping: false, maxCount: 7 };

const files = { importFile: jest.fn() };
const images = createImages(files);

/** Makes the manipulator decode an image of `sourceSize`. Returns the set of native objects not yet released. */
function mockManipulator(sourceSize) {
  const liveObjects = new Set();
  let size = sourceSize;

  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => liveObjects.delete(sharedObject) };
    liveObjects.add(sharedObject);
    return sharedObject;
  }

  const context = createSharedObject({
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    renderAsync: async () =>
      createSharedObject({ ...size, saveAsync: async ({ format }) => ({ uri: `file:///cache/b.${format}`, ...size }) }),
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return liveObjects;
}

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('pickImages', () => {
  test('returns the camera image when permission is granted', async () => {
    expect(await images.pickImages(CAMERA_REQUEST)).toEqual(['file:///cache/a.heic']);
  });

  test('rejects with cameraDenied when permission is denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    await expect(images.pickImages(CAMERA_REQUEST)).rejects.toMatchObject({ code: 'cameraDenied' });
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'cameraDenied'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'cameraUnavailable'],
  ])('maps the camera failure %s to %s', async (nativeCode, code) => {
    launchCameraAsync.mockRejectedValue(Object.assign(new Error('Native failure'), { code: nativeCode }));

    await expect(images.pickImages(CAMERA_REQUEST)).rejects.toMatchObject({ code });
  });

  test('opens the library while camera permission is denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    expect(await images.pickImages(LIBRARY_REQUEST)).toEqual(['file:///cache/a.heic']);
  });

  test.each([CAMERA_REQUEST, LIBRARY_REQUEST])('returns no image when the $source is cancelled', async (request) => {
    launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await images.pickImages(request)).toEqual([]);
  });

  test('rejects when the library fails', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to parse PhotoPicker result'));

    await expect(images.pickImages(LIBRARY_REQUEST)).rejects.toThrow('Failed to parse PhotoPicker result');
  });

  test.each([
    [
      { allowsCropping: false, maxCount: 7 },
      { allowsMultipleSelection: true, selectionLimit: 7 },
    ],
    [{ allowsCropping: false, maxCount: 1 }, { allowsMultipleSelection: false }],
    [
      { allowsCropping: true, maxCount: 7 },
      { allowsMultipleSelection: false, allowsEditing: true },
    ],
  ])('opens the library for %j with %j', async (request, expectedOptions) => {
    await images.pickImages({ source: 'library', ...request });

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
  });
});

test.each([
  ['a picked image', PICKED_RESULT, ['file:///cache/a.heic']],
  ['no result', null, []],
  ['an error result', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, []],
])('getPendingImages handles %s', async (_, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await images.getPendingImages()).toEqual(expectedUris);
});

describe('storeImage', () => {
  test.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [2048, 2048, 2048, 2048],
    [640, 480, 640, 480],
    [1, 9000, 1, 2048],
  ])('stores %i × %i as %i × %i', async (sourceWidth, sourceHeight, width, height) => {
    mockManipulator({ width: sourceWidth, height: sourceHeight });

    expect(await images.storeImage('file:///cache/a.heic', 'photos/1.jpg')).toEqual({ width, height });
  });

  test('stores the re-encoded JPEG even when the source is small enough', async () => {
    mockManipulator({ width: 640, height: 480 });

    await images.storeImage('file:///cache/a.heic', 'photos/1.jpg');

    expect(files.importFile).toHaveBeenCalledWith('file:///cache/b.jpeg', 'photos/1.jpg');
  });

  test('releases every native object', async () => {
    const liveObjects = mockManipulator({ width: 4032, height: 3024 });

    await images.storeImage('file:///cache/a.heic', 'photos/1.jpg');

    expect(liveObjects.size).toBe(0);
  });

  test('rejects when the source cannot be decoded', async () => {
    const renderAsync = jest.fn().mockRejectedValue(new Error('Could not load the image'));
    ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });

    await expect(images.storeImage('file:///cache/a.heic', 'photos/1.jpg')).rejects.toThrow('Could not load the image');
  });
});

test('releaseImage deletes the temporary copy', async () => {
  mockCachedUris.add('file:///cache/a.heic');

  await images.releaseImage('file:///cache/a.heic');

  expect(mockCachedUris.size).toBe(0);
});

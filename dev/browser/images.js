import { createImages } from '../../src/adapters/images';

/** The picker and the encoder run in a browser, where both sources open a file chooser and yield object URLs. */
export function createBrowserImages(files) {
  return { ...createImages(files), releaseImage: async (sourceUri) => URL.revokeObjectURL(sourceUri) };
}

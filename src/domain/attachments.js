export const ATTACHMENT_KINDS = ['photo', 'receipt'];

const MAX_IMAGE_SIDE_PIXELS = 2048;

/** Returns the size that fits the longer side into MAX_IMAGE_SIDE_PIXELS, or null if it already fits. */
export function getDownscaledSize({ width, height }) {
  const scale = MAX_IMAGE_SIDE_PIXELS / Math.max(width, height);
  if (scale >= 1) return null;
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

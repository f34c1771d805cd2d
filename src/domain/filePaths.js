export const PHOTOS_DIRECTORY = 'photos';
export const EXPORTS_DIRECTORY = 'exports';

const DIRECTORIES = [PHOTOS_DIRECTORY, EXPORTS_DIRECTORY];
// A separator, a control character, a percent escape that a URI would decode into one, or a name that is only dots.
const UNSAFE_NAME_PATTERN = /[/\\\u0000-\u001f]|%(2e|2f|5c|00)|^[.\s]*$/i;

export function getPhotoPath(attachmentId) {
  return `${PHOTOS_DIRECTORY}/${attachmentId}.jpg`;
}

/** Throws unless `directory` is one of the two directories that the `files` adapter manages. */
export function assertManagedDirectory(directory) {
  if (!DIRECTORIES.includes(directory)) {
    throw new Error(`directory must be one of ${DIRECTORIES.join(', ')}, got ${JSON.stringify(directory)}`);
  }
}

/** Splits `photos/<name>` or `exports/<name>` into `{ directory, name }`. Throws for any other path. */
export function parseFilePath(path) {
  const [directory, ...nameParts] = String(path).split('/');
  const name = nameParts.join('/');
  if (!DIRECTORIES.includes(directory) || UNSAFE_NAME_PATTERN.test(name)) {
    throw new Error(`path must name a file directly inside ${DIRECTORIES.join(' or ')}, got ${JSON.stringify(path)}`);
  }
  return { directory, name };
}

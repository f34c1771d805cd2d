/**
 * Records each share: `sharedFiles` holds `{ path, mimeType, uti, title }` and `sharedTexts` holds strings. After
 * `setFailing(true)`, every share rejects.
 */
export function createFakeSharing(files) {
  const sharedFiles = [];
  const sharedTexts = [];
  let isFailing = false;

  function throwIfFailing() {
    if (isFailing) throw new Error('The share sheet failed to open because isFailing is true');
  }

  return {
    sharedFiles,
    sharedTexts,

    async shareFile(path, options) {
      throwIfFailing();
      if (!(await files.exists(path))) throw new Error(`path ${path} does not exist`);
      sharedFiles.push({ path, ...options });
    },

    async shareText(text) {
      throwIfFailing();
      sharedTexts.push(text);
    },

    setFailing(value) {
      isFailing = value;
    },
  };
}

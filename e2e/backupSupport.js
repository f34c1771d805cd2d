const fs = require('node:fs/promises');
const { openApp, pressControl } = require('./support');

async function openBackupScreen(page) {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Back up and restore');
}

/** Presses "Back up now" and returns the download as `{ name, buffer }`. */
async function downloadBackup(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Back up now')]);
  return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
}

async function chooseFile(page, file, buttonName = 'Choose a backup file') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, buttonName)]);
  await fileChooser.setFiles({ mimeType: 'application/zip', ...file });
}

/** Erases the database and the files, and opens the app as a fresh install. */
async function reinstallApp(page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await openApp(page);
}

/** Deletes the entry whose row on Home matches `rowName`. */
async function deleteEntry(page, rowName) {
  await pressControl(page, rowName);
  await pressControl(page, 'More actions');
  await pressControl(page, 'Delete entry');
  await pressControl(page, 'Delete');
  await page.getByText('Entry deleted').waitFor();
}

/** Attaches a photo with `bytes` to the entry titled `title`, and returns the photo's path. */
function attachPhoto(page, title, bytes) {
  return page.evaluate(
    async (photo) => {
      const { createId, database, files } = globalThis.appContext;
      const id = createId();
      const path = `photos/${id}.jpg`;
      await files.writeBytes(path, new Uint8Array(photo.bytes));
      await database.write(({ run }) =>
        run(
          `INSERT INTO attachments (id, entry_id, kind, width, height, local_path, created_at)
           SELECT ?, id, 'photo', 4, 3, ?, created_at FROM entries WHERE title = ?`,
          [id, path, photo.title],
        ),
      );
      return path;
    },
    { title, bytes },
  );
}

module.exports = { attachPhoto, chooseFile, deleteEntry, downloadBackup, openBackupScreen, reinstallApp };

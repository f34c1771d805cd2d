const {
  attachPhoto,
  chooseFile,
  deleteEntry,
  downloadBackup,
  openBackupScreen,
  reinstallApp,
} = require('../backupSupport');
const { captureScreen, openApp, pressControl, test, VIEWPORTS } = require('../support');

async function captureWhenShown(page, text, name) {
  await page.getByText(text, { exact: true }).waitFor();
  await captureScreen(page, name);
}

/** Makes the next file write wait until `globalThis.failWrite()` rejects it. */
function suspendNextWrite(page) {
  return page.evaluate(() => {
    const { files } = globalThis.appContext;
    const { writeBytes } = files;
    files.writeBytes = () => {
      files.writeBytes = writeBytes;
      return new Promise((_, reject) => {
        globalThis.failWrite = () => reject(new Error('no space left on device'));
      });
    };
  });
}

test('back up, and restore on a fresh install', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await attachPhoto(page, 'Ladder', [1]);
  const missingPath = await attachPhoto(page, 'Deposit', [2]);
  await page.evaluate((path) => globalThis.appContext.files.removeFile(path), missingPath);
  await openBackupScreen(page);
  await captureWhenShown(page, 'Back up now', 'backup');
  const backup = await downloadBackup(page);
  await captureWhenShown(page, 'Your backup is ready', 'backup-ready');

  await reinstallApp(page);
  await pressControl(page, 'Restore a backup');
  await captureWhenShown(page, 'Good to know', 'backup-empty');
  await chooseFile(page, { ...backup, buffer: backup.buffer.subarray(0, 500) });
  await captureWhenShown(page, 'Can’t restore this file', 'restore-rejected');
  await chooseFile(page, backup, 'Choose another file');
  await captureWhenShown(page, 'Will be added', 'restore-preview');

  await suspendNextWrite(page);
  await pressControl(page, 'Restore');
  await page.waitForFunction(() => globalThis.failWrite);
  await captureScreen(page, 'restore-progress');
  await page.evaluate(() => globalThis.failWrite());
  await captureWhenShown(page, 'Will be added', 'restore-failed');
  await pressControl(page, 'Restore');
  await captureWhenShown(page, 'Backup restored', 'restore-done');

  await pressControl(page, 'See your entries');
  await openBackupScreen(page);
  await chooseFile(page, backup);
  await captureWhenShown(page, 'Nothing to restore', 'restore-nothing');
});

test('deleted records in the preview', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await openBackupScreen(page);
  const backup = await downloadBackup(page);
  await openApp(page);
  await deleteEntry(page, /Concert tickets/);
  await deleteEntry(page, /Ladder/);
  await openBackupScreen(page);
  await chooseFile(page, backup);
  await pressControl(page, /^Concert tickets/, 'checkbox');
  await captureScreen(page, 'restore-deleted');
});

test('backup with extreme content on a small screen', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.small);
  await openApp(page, { scenario: 'extremes' });
  await openBackupScreen(page);
  await captureWhenShown(page, 'Back up now', 'backup-small');
  const backup = await downloadBackup(page);
  await captureWhenShown(page, 'Your backup is ready', 'backup-ready-small');
  await openApp(page);
  await deleteEntry(page, /^Lent 88,888/);
  await openBackupScreen(page);
  await chooseFile(page, { name: `${'Holiday photos '.repeat(8)}.zip`, buffer: Buffer.from('text') });
  await captureWhenShown(page, 'Can’t restore this file', 'restore-rejected-small');
  await chooseFile(page, backup, 'Choose another file');
  await captureWhenShown(page, 'Select all', 'restore-preview-small');
  await pressControl(page, /^The share of the deposit/, 'checkbox');
  await captureScreen(page, 'restore-deleted-small');
});

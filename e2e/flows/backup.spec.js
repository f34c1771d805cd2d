const {
  attachPhoto,
  chooseFile,
  deleteEntry,
  downloadBackup,
  openBackupScreen,
  reinstallApp,
} = require('../backupSupport');
const { expect, openApp, pressControl, test } = require('../support');

const CONCERT_ROW = /^Lent 30.00 EUR to Sam, Concert tickets/;

test('restores a downloaded backup on a fresh install, and its photo survives a reload', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  const photoPath = await attachPhoto(page, 'Ladder', [1, 2, 3]);
  await openBackupScreen(page);
  const backup = await downloadBackup(page);
  await reinstallApp(page);

  await pressControl(page, 'Restore a backup');
  await chooseFile(page, backup);
  await expect(page.getByLabel('11 Entries')).toBeVisible();
  await pressControl(page, 'Restore');
  await pressControl(page, 'See your entries');

  await expect(page.getByRole('button', { name: CONCERT_ROW })).toBeVisible();
  await openApp(page);
  const readPhoto = async (path) => [...(await globalThis.appContext.files.readBytes(path))];
  expect(await page.evaluate(readPhoto, photoPath)).toEqual([1, 2, 3]);
});

test('brings back a deleted entry once', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await openBackupScreen(page);
  const backup = await downloadBackup(page);
  await openApp(page);
  await deleteEntry(page, CONCERT_ROW);

  await openBackupScreen(page);
  await chooseFile(page, backup);
  await pressControl(page, /^Concert tickets/, 'checkbox');
  await pressControl(page, 'Restore');
  await pressControl(page, 'See your entries');

  await expect(page.getByRole('button', { name: CONCERT_ROW })).toHaveCount(1);
  await openBackupScreen(page);
  await chooseFile(page, backup);
  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

const { expect, pressControl, test } = require('../support');
const { openAppWithSync, pressDevControls } = require('../syncSupport');

test('an edit made on another device while this one is offline arrives once it is online', async ({ page }) => {
  await openAppWithSync(page, 'sample');
  await pressControl(page, 'Home', 'tab');

  await pressDevControls(page, 'Offline', 'Edit a title');
  await expect(page.getByRole('button', { name: /^Sync: Waiting/ })).toBeVisible();
  await expect(page.getByText('Edited on the tablet')).toBeHidden();

  await pressDevControls(page, 'Online');
  await expect(page.getByText('Edited on the tablet')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sync: Waiting/ })).toBeHidden();
});

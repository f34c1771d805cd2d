const { expect, openApp, pressControl, test } = require('../support');

test('a purchase survives a reload until the dev panel refunds it', async ({ page }) => {
  await openApp(page, { scenario: 'freeTierLimits' });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Upgrade');
  await pressControl(page, 'Buy for €7.99');
  await pressControl(page, 'Continue');

  await openApp(page, { hasPanel: true });
  await pressControl(page, 'Settings', 'tab');
  await expect(page.getByRole('button', { name: /^Lendkeep Pro/ })).toBeVisible();

  await pressControl(page, 'Open dev panel');
  await expect(page.getByText('The store account owns Pro.')).toBeVisible();
  await pressControl(page, 'Refund');
  await pressControl(page, 'Close dev panel');
  await expect(page.getByLabel('Open entries: 10 of 10')).toBeVisible();
});

const { expect, fillField, openApp, pressControl, test } = require('../support');

test('asks for permission on the first dated entry, and completes it from its reminder', async ({ page }) => {
  await openApp(page, { hasPanel: true });
  await pressControl(page, 'Open dev panel');
  await pressControl(page, 'undetermined');
  await pressControl(page, 'Close dev panel');

  await pressControl(page, 'Quick Add');
  await pressControl(page, 'Item', 'radio');
  await fillField(page, 'Item name', 'Tent');
  await fillField(page, 'Find or add a person', 'Sam');
  await pressControl(page, 'Add “Sam”');
  await pressControl(page, '1 week');
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: /Lent Tent/ })).toBeVisible();

  await pressControl(page, 'Open dev panel');
  await pressControl(page, /^Sam · Tent.*Fire$/);
  await pressControl(page, 'Mark returned');

  await expect(page.getByText('Nothing open')).toBeVisible();
});

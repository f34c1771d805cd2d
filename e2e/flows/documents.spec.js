const fs = require('node:fs');
const Papa = require('papaparse');
const { expect, fillField, openApp, pressControl, test } = require('../support');

test.beforeEach(({ page }) => openApp(page, { scenario: 'sample' }));

for (const [option, rowCount] of [
  ['Entries', 11],
  ['Repayments', 6],
]) {
  test(`downloads the CSV export ${option}`, async ({ page }) => {
    await pressControl(page, 'Settings', 'tab');
    await pressControl(page, 'Export CSV');
    const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, new RegExp(`^${option}`))]);

    const { data: rows } = Papa.parse(fs.readFileSync(await download.path(), 'utf8'), { header: true });
    expect(rows).toHaveLength(rowCount);
  });
}

test('shows the PDF of an entry', async ({ page }) => {
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'PDF');

  const statement = page.getByTitle('PDF preview').contentFrame();
  await expect(statement.getByText('50.00 EUR of 80.00 EUR paid back so far')).toBeVisible();
});

test('shows the PDF of a person', async ({ page }) => {
  await pressControl(page, 'People', 'tab');
  await pressControl(page, /^Sam/);
  await pressControl(page, 'PDF');

  const statement = page.getByTitle('PDF preview').contentFrame();
  await expect(statement.getByText('270.00 EUR')).toBeVisible();
});

test('passes an edited message to the share sheet', async ({ page }) => {
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'Message');
  await fillField(page, 'Message text', 'See you on Friday');
  await pressControl(page, 'Share');

  await expect(page.getByRole('dialog', { name: /^Share sheet/ })).toContainText('See you on Friday');
});

test('copies a message to the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressControl(page, /Ladder/);
  await pressControl(page, 'Message');
  await pressControl(page, 'Direct', 'radio');
  await pressControl(page, 'Copy');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Priya, I haven’t forgotten about returning your Ladder. I’ll do it today.');
});

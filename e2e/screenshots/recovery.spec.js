const { captureScreen, openApp, pressControl, runSql, test } = require('../support');

async function captureAfterReload(page, heading, name) {
  await page.goto('/?panel=hidden');
  await page.getByRole('heading', { name: heading }).waitFor({ timeout: 60_000 });
  await captureScreen(page, name);
}

test('a database that cannot be read', async ({ page }) => {
  await openApp(page);
  await runSql(page, 'DROP TABLE settings');
  await captureAfterReload(page, 'Your records couldn’t be opened', 'recovery-database');
});

test('a database of a newer version', async ({ page }) => {
  await openApp(page);
  await runSql(page, 'PRAGMA user_version = 99');
  await captureAfterReload(page, 'Please update Lendkeep', 'recovery-database-newer');
});

test('a list that fails to load', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await runSql(page, 'DROP TABLE people');
  await pressControl(page, 'People', 'tab');
  await page.getByRole('heading', { name: 'That didn’t load' }).waitFor();
  await captureScreen(page, 'load-failed');
});

test.describe(() => {
  test.use({ expectedErrorPattern: /\?\?\?/ });

  test('a screen that throws', async ({ page }) => {
    await openApp(page, { scenario: 'sample' });
    await runSql(page, "UPDATE entries SET currency = '???' WHERE kind = 'money'");
    await captureAfterReload(page, 'Something went wrong', 'recovery-render');
  });
});

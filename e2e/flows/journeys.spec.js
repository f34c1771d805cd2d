const { chooseFile, downloadBackup, openBackupScreen, reinstallApp } = require('../backupSupport');
const { expect, fillField, openApp, pressControl, test } = require('../support');

async function reopenAppOn(page, date) {
  await page.clock.setSystemTime(`${date}T12:00:00Z`);
  await openApp(page);
}

async function fillQuickAdd(page, { direction = 'I lent', amount, item, name, currency, duePreset = 'None' }) {
  await pressControl(page, 'Quick Add');
  await pressControl(page, direction, 'radio');
  if (item) await pressControl(page, 'Item', 'radio');
  await fillField(page, item ? 'Item name' : 'Amount', item ?? amount);
  if (currency) {
    await pressControl(page, 'Currency, EUR');
    await fillField(page, 'Search by code or name', currency);
    await pressControl(page, new RegExp(`^${currency}`), 'radio');
  }
  await fillField(page, 'Find or add a person', name);
  await pressControl(page, duePreset);
}

async function addEntry(page, fields) {
  await fillQuickAdd(page, fields);
  await pressControl(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Quick Add' })).toBeHidden();
}

const getButton = (page, name) => page.getByRole('button', { name });

test.beforeEach(({ page }) => openApp(page));

test('a large loan is repaid monthly with the previous amount', async ({ page }) => {
  await addEntry(page, { direction: 'I borrowed', amount: '2400', name: 'Mum', duePreset: '1 month' });

  await reopenAppOn(page, '2027-02-10');
  await pressControl(page, /from Mum, Due today$/);
  await pressControl(page, 'Record repayment');
  await fillField(page, 'Amount', '200');
  await pressControl(page, 'Save repayment');
  await pressControl(page, /^Due, /);
  await pressControl(page, /^1 month/);
  await page.getByText('Now due Wed 10 Mar').waitFor();

  await reopenAppOn(page, '2027-03-12');
  await pressControl(page, /from Mum, Due 2 days ago$/);
  await pressControl(page, 'Record repayment');
  await pressControl(page, 'Same as last · 200.00');
  await pressControl(page, 'Save repayment');

  await expect(page.getByText('400.00 of 2,400.00 EUR paid back')).toBeVisible();
});

test('settling a holiday in yen leaves the euros open', async ({ page }) => {
  await addEntry(page, { amount: '12,40', name: 'Sam' });
  await addEntry(page, { amount: '4500', currency: 'JPY', name: 'sam' });
  await addEntry(page, { direction: 'I borrowed', amount: '12,000', currency: 'JPY', name: 'Sam' });

  await pressControl(page, 'People', 'tab');
  await pressControl(page, /^Sam, .*7,500 JPY I owe/);
  await pressControl(page, 'Settle up');
  await pressControl(page, 'JPY');
  await pressControl(page, 'Record payment');
  await pressControl(page, 'Back');

  await expect(getButton(page, 'Sam, 12.40 EUR owed to me, 1 open')).toBeVisible();
});

test('a forgiven loan is listed as settled, not as paid back', async ({ page }) => {
  await addEntry(page, { amount: '30', name: 'Sam' });

  await reopenAppOn(page, '2027-10-01');
  await pressControl(page, /to Sam/);
  await pressControl(page, 'Mark settled');
  await page.getByText('Marked settled with 30.00 EUR not repaid').waitFor();
  await pressControl(page, 'Back');
  await pressControl(page, 'Completed', 'tab');

  await expect(getButton(page, 'Lent 30.00 EUR to Sam, Settled 1 Oct')).toBeVisible();
});

test('the entry of a fourth person is saved after the purchase', async ({ page }) => {
  for (const name of ['Sam', 'Jonas', 'Mum']) await addEntry(page, { amount: '5', name });

  await fillQuickAdd(page, { item: 'Drill', name: 'Mei' });
  await pressControl(page, 'Save');
  await pressControl(page, 'Buy for €7.99');
  await pressControl(page, 'Continue');

  await expect(getButton(page, /^Lent Drill to Mei/)).toBeVisible();
});

test('a new phone shows an entry as overdue after a restore', async ({ page }) => {
  await addEntry(page, { item: 'Drill', name: 'Jonas', duePreset: '1 week' });
  await openBackupScreen(page);
  const backup = await downloadBackup(page);

  await page.clock.setSystemTime('2028-01-09T12:00:00Z');
  await reinstallApp(page);
  await pressControl(page, 'Restore a backup');
  await chooseFile(page, backup);
  await pressControl(page, 'Restore');
  await pressControl(page, 'See your entries');

  await expect(getButton(page, 'Lent Drill to Jonas, Due 17 Jan 2027')).toBeVisible();
});

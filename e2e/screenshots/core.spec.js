const { captureScreen, fillField, openApp, pressControl, runSql, swipeRow, test, VIEWPORTS } = require('../support');

test('first launch', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-empty');
  await pressControl(page, 'Completed', 'tab');
  await captureScreen(page, 'completed-empty');
  await pressControl(page, 'Quick Add');
  await captureScreen(page, 'quick-add-empty');
  await pressControl(page, 'Save');
  await captureScreen(page, 'quick-add-errors');
  await pressControl(page, 'Item', 'radio');
  await fillField(page, 'Item name', 'Tent');
  await fillField(page, 'Find or add a person', 'Zoë');
  await captureScreen(page, 'quick-add-item');
  await pressControl(page, 'Close');
  await captureScreen(page, 'dialog-discard');
  await pressControl(page, 'Keep editing');
  await pressControl(page, 'Save');
  await pressControl(page, 'Home', 'tab');
  await pressControl(page, 'Borrowed', 'radio');
  await captureScreen(page, 'home-filter-empty');
});

test('home', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await captureScreen(page, 'home');
  await pressControl(page, 'Hide amounts');
  await captureScreen(page, 'home-hidden');
  await pressControl(page, 'Show amounts');

  await page.getByRole('button', { name: /Ladder/ }).click({ delay: 700 });
  await captureScreen(page, 'home-row-menu');
  await pressControl(page, 'More time');
  await captureScreen(page, 'home-more-time');
  await pressControl(page, /^1 week/);
  await captureScreen(page, 'home-snackbar');
  await pressControl(page, 'Undo');

  await pressControl(page, 'Search');
  await fillField(page, 'Search names, titles, notes', 'sam');
  await captureScreen(page, 'home-search');
  await fillField(page, 'Search names, titles, notes', 'canoe');
  await captureScreen(page, 'home-no-results');
  await pressControl(page, 'Close search');

  await swipeRow(page, /Concert tickets/);
  await captureScreen(page, 'home-swipe');
});

test('quick add', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, 'Quick Add');
  await fillField(page, 'Amount', '20.00');
  await pressControl(page, 'Sam');
  await pressControl(page, '1 week');
  await captureScreen(page, 'quick-add');
  await pressControl(page, 'Currency, EUR');
  await captureScreen(page, 'currency-picker');
});

test('entry detail and repayments', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, /Cordless drill/);
  await captureScreen(page, 'entry-item');
  await pressControl(page, 'Back');
  await pressControl(page, /Concert tickets/);
  await captureScreen(page, 'entry-money');
  await pressControl(page, 'Record repayment');
  await captureScreen(page, 'repayment');
  await fillField(page, 'Amount', '45.00');
  await captureScreen(page, 'repayment-too-much');
  await fillField(page, 'Amount', '30');
  await pressControl(page, 'Save and complete');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'entry-repaid');
  await pressControl(page, 'Reopen');
  await captureScreen(page, 'dialog-reopen');
  await pressControl(page, 'Delete repayment');
  await pressControl(page, 'Mark settled');
  await captureScreen(page, 'entry-settled');
  await pressControl(page, 'More actions');
  await captureScreen(page, 'entry-menu');
});

test('the confirmation of a full repayment', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'Record repayment');
  // The confirmation closes itself in under a second, so its timeout is suppressed.
  await page.evaluate(() => {
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (callback, delayMs) => (delayMs > 500 ? 0 : setTimeout(callback, delayMs));
  });
  await pressControl(page, 'Save and complete');
  await page.getByText('All paid back').waitFor();
  await captureScreen(page, 'repayment-settled');
});

test('an entry that was deleted', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, /Ladder/);
  await pressControl(page, 'More actions');
  await pressControl(page, 'Delete entry');
  await captureScreen(page, 'entry-delete');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');
  await runSql(page, 'UPDATE entries SET deleted_at = 1');
  await pressControl(page, /Ladder/);
  await page.getByText('Entry not found').waitFor();
  await captureScreen(page, 'entry-not-found');
});

test('the dev panel', async ({ page }) => {
  await openApp(page, { scenario: 'sample', hasPanel: true });
  await pressControl(page, 'Open dev panel');
  await captureScreen(page, 'dev-panel');
  await page.getByRole('button', { name: 'Use a newer app' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dev-panel-end');
});

test('completed and settings', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, 'Completed', 'tab');
  await captureScreen(page, 'completed');
  await pressControl(page, 'Settings', 'tab');
  await captureScreen(page, 'settings');
  await pressControl(page, 'About');
  await captureScreen(page, 'about');
});

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test(`extreme content on a ${size} screen`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { scenario: 'extremes' });
    await captureScreen(page, `home-${size}`);
    await pressControl(page, /^Lent 88,888/);
    await captureScreen(page, `entry-${size}`);
    await pressControl(page, 'Record repayment');
    await captureScreen(page, `repayment-${size}`);
    await pressControl(page, 'Close');
    await pressControl(page, 'Back');
    await pressControl(page, 'Completed', 'tab');
    await captureScreen(page, `completed-${size}`);
    await pressControl(page, 'Settings', 'tab');
    await captureScreen(page, `settings-${size}`);
    await pressControl(page, 'Quick Add');
    await fillField(page, 'Amount', '99999999999.99');
    await pressControl(page, /^Maximiliana/);
    await captureScreen(page, `quick-add-${size}`);
  });
}

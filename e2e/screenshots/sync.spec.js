const { captureScreen, expect, openApp, pressControl, test, VIEWPORTS } = require('../support');
const { openAppWithSync, pressDevControls } = require('../syncSupport');

function findDuplicateName(page) {
  return page.evaluate(async () => {
    const sql = 'SELECT name FROM people GROUP BY name HAVING COUNT(*) > 1';
    return (await globalThis.appContext.database.read((executor) => executor.getFirst(sql)))?.name;
  });
}

test('turning sync on', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, 'Settings', 'tab');
  await page.evaluate(() => globalThis.appContext.syncStore.setMode('signedOut'));
  await pressControl(page, 'Cloud sync', 'switch');
  await captureScreen(page, 'settings-sync-error');
  await pressControl(page, 'Cloud sync, Off');
  await captureScreen(page, 'sync-off');

  // Holding back the entries keeps the run in progress.
  await page.evaluate(() => {
    const { syncStore } = globalThis.appContext;
    const { put } = syncStore;
    syncStore.setMode('online');
    syncStore.put = (id, bytes) => (id.startsWith('entry') ? new Promise(() => {}) : put(id, bytes));
  });
  await pressControl(page, 'Turn on sync');
  await captureScreen(page, 'sync-syncing');
});

test('sync states', async ({ page }) => {
  await openAppWithSync(page, 'sample');
  await captureScreen(page, 'settings-sync-on');
  await pressControl(page, /^Cloud sync/);
  await captureScreen(page, 'sync-up-to-date');

  const devControlsByState = {
    waiting: ['Offline'],
    'signed-out': ['Signed out'],
    refused: ['Refusing'],
    full: ['Full', 'Wipe store'],
    'update-needed': ['Online', 'Use a newer app'],
    'account-changed': ['Switch account'],
  };
  for (const [state, labels] of Object.entries(devControlsByState)) {
    await pressDevControls(page, ...labels);
    await captureScreen(page, `sync-${state}`);
  }
  await page.setViewportSize(VIEWPORTS.small);
  await captureScreen(page, 'sync-account-changed-small');
  await pressControl(page, 'Back');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-sync-small');
});

test('an entry that two devices repaid', async ({ page }) => {
  await openAppWithSync(page, 'sample');
  await pressDevControls(page, 'Repay too much');
  await pressControl(page, 'Completed', 'tab');
  await pressControl(page, /Concert tickets/);
  await expect(page.getByText(/^70.00 EUR more than owed/)).toBeVisible();
  await captureScreen(page, 'entry-overpaid');
});

test('unmatched repayments', async ({ page }) => {
  await openAppWithSync(page, 'sample');
  await pressDevControls(page, 'Repay a deleted entry', 'Repay in the old currency', 'Offline');
  await pressControl(page, 'Home', 'tab');
  await captureScreen(page, 'home-sync-status');
  await pressControl(page, /unmatched repayments? to review/);
  await captureScreen(page, 'unmatched-repayments');

  const dismissButtons = page.getByRole('button', { name: 'Dismiss', exact: true });
  await dismissButtons.first().click();
  await captureScreen(page, 'unmatched-repayments-dismiss');
  await pressControl(page, 'Cancel');
  for (let buttonCount = await dismissButtons.count(); buttonCount > 0; buttonCount -= 1) {
    await dismissButtons.first().click();
    await pressControl(page, 'Dismiss repayment');
    await expect(dismissButtons).toHaveCount(buttonCount - 1);
  }
  await captureScreen(page, 'unmatched-repayments-empty');
});

for (const [scenario, suffix] of [
  ['sample', ''],
  ['extremes', '-small'],
]) {
  test(`merging people in the ${scenario} scenario`, async ({ page }) => {
    if (suffix) await page.setViewportSize(VIEWPORTS.small);
    await openAppWithSync(page, scenario);
    await pressDevControls(page, 'Add the same name');
    await expect.poll(() => findDuplicateName(page)).toBeDefined();
    const name = await findDuplicateName(page);
    await pressControl(page, 'People', 'tab');
    await page.getByRole('button', { name }).first().click();
    await page.getByRole('button', { name: 'Compare and merge' }).scrollIntoViewIfNeeded();
    await captureScreen(page, `merge-people-card${suffix}`);
    await pressControl(page, 'Compare and merge');
    await page.getByRole('button', { name: 'Merge into one' }).waitFor();
    await captureScreen(page, `merge-people${suffix}`);
  });
}

test('unmatched repayments on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.small);
  await openAppWithSync(page, 'extremes');
  await pressDevControls(page, 'Repay in the old currency', 'Signed out');
  await pressControl(page, 'Home', 'tab');
  await captureScreen(page, 'home-sync-status-small');
  await pressControl(page, /unmatched repayments? to review/);
  await captureScreen(page, 'unmatched-repayments-small');
});

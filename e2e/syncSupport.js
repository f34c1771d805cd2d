const { openApp, pressControl } = require('./support');

/** Opens `scenario` with the dev panel, and turns sync on in Settings. */
async function openAppWithSync(page, scenario) {
  await openApp(page, { scenario, hasPanel: true });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Cloud sync', 'switch');
  await page.getByText(/^Up to date/).waitFor();
}

/** Presses each of `labels` in the dev panel, and waits for a sync after each. */
async function pressDevControls(page, ...labels) {
  await pressControl(page, 'Open dev panel');
  for (const label of labels) {
    await pressControl(page, label);
    await page.evaluate(() => globalThis.appContext.syncScheduler.syncNow());
  }
  await pressControl(page, 'Close dev panel');
}

module.exports = { openAppWithSync, pressDevControls };

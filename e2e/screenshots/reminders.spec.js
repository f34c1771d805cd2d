const { captureScreen, openApp, pressControl, test, VIEWPORTS } = require('../support');

async function setPermission(page, permission) {
  await pressControl(page, 'Open dev panel');
  await pressControl(page, permission);
  await pressControl(page, 'Close dev panel');
}

async function captureControl(page, name, screenshotName) {
  await page.getByRole('button', { name }).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, screenshotName);
}

for (const [suffix, viewport] of [
  ['', null],
  ['-small', VIEWPORTS.small],
]) {
  test(`reminders${suffix}`, async ({ page }) => {
    if (viewport) await page.setViewportSize(viewport);
    await openApp(page, { scenario: 'sample', hasPanel: true });
    await pressControl(page, 'Open dev panel');
    await page
      .getByRole('button', { name: /Sam · 30.00 EUR.*Fire/ })
      .first()
      .click();
    await captureScreen(page, `reminder-dev-panel${suffix}`);
    await pressControl(page, 'Snooze 1 day');

    await pressControl(page, /Concert tickets/);
    await captureControl(page, /^Snoozed until/, `reminder-snoozed${suffix}`);
    await pressControl(page, /^Snoozed until/);
    await captureScreen(page, `reminder-plans${suffix}`);
    await pressControl(page, 'Close');

    await pressControl(page, 'Edit');
    await captureControl(page, /^Reminder, /, `reminder-fields${suffix}`);
    await setPermission(page, 'denied');
    await captureControl(page, /^Reminder, /, `reminder-fields-denied${suffix}`);
    await page
      .getByRole('button', { name: /^(Back|Close)$/ })
      .last()
      .click();
    await captureControl(page, /^Next reminder/, `reminder-denied${suffix}`);
    await pressControl(page, 'Back');
    await pressControl(page, 'Settings', 'tab');
    await captureScreen(page, `settings-notifications-denied${suffix}`);
    await setPermission(page, 'undetermined');
    await captureScreen(page, `settings-notifications-undetermined${suffix}`);
  });
}

const { captureScreen, fillField, openApp, pressControl, test, VIEWPORTS } = require('../support');

async function openWidgetPrivacy(page, scenario) {
  await openApp(page, { scenario });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Widgets show/);
  await page.getByRole('radio', { name: /^Counts only/ }).waitFor();
}

async function selectFullMode(page) {
  await pressControl(page, /^Everything/, 'radio');
  await page.getByRole('radio', { name: /^Everything/, checked: true }).waitFor();
}

async function openLink(page, url) {
  await pressControl(page, 'Open dev panel');
  await fillField(page, 'Link', url);
  await pressControl(page, 'Open link');
}

test('widget privacy', async ({ page }) => {
  await openWidgetPrivacy(page, 'sample');
  await captureScreen(page, 'widget-privacy');
  await selectFullMode(page);
  await page.getByText(/^Touch and hold/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'widget-privacy-end');
});

test('widget privacy without dated entries', async ({ page }) => {
  await openWidgetPrivacy(page);
  await captureScreen(page, 'widget-privacy-examples');
});

test('widget privacy on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.small);
  await openWidgetPrivacy(page, 'extremes');
  await captureScreen(page, 'widget-privacy-small');
  await selectFullMode(page);
  await captureScreen(page, 'widget-privacy-small-full');
});

test('empty widgets', async ({ page }) => {
  await openApp(page, { hasPanel: true });
  await pressControl(page, 'Open dev panel');
  await page.getByRole('button', { name: 'Open link' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'widgets-empty');
});

test('links', async ({ page }) => {
  await openApp(page, { scenario: 'sample', hasPanel: true });
  await openLink(page, 'lendkeep://add?amount=1.5&currency=JPY');
  await captureScreen(page, 'link-malformed');
  await pressControl(page, 'OK');
  await openLink(page, 'lendkeep://balance?person=Noor');
  await captureScreen(page, 'link-unknown-person');
  await pressControl(page, 'Cancel');
  await openLink(page, 'lendkeep://add?person=Noor&amount=20.50&title=Dinner&due=oneWeek');
  await captureScreen(page, 'link-quick-add');
});

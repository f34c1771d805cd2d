const { expect, fillField, openApp, pressControl, test, waitUntilTappable } = require('../support');

const TAP_INTERVAL_MS = 120;
const SETTLE_DURATION_MS = 1000;

/** Taps near the right end of a button twice, whatever lies there at the second tap. */
async function doubleTapControl(page, name) {
  const control = page.getByRole('button', { name, exact: true });
  await waitUntilTappable(page, control);
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width - 30, y + height / 2);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.click(x + width - 30, y + height / 2);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

test.beforeEach(({ page }) => openApp(page, { scenario: 'sample' }));

test('a double tap leaves the sheet that it opens on screen', async ({ page }) => {
  await pressControl(page, /Concert tickets/);

  await doubleTapControl(page, 'Record repayment');

  await expect(page.getByRole('heading', { name: 'Record repayment' })).toBeVisible();
});

test('a double tap on Save does not press the Undo that replaces it', async ({ page }) => {
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'Record repayment');
  await fillField(page, 'Amount', '5');

  await doubleTapControl(page, 'Save repayment');

  await expect(page.getByText('55.00 of 80.00 EUR paid back')).toBeVisible();
});

test('a double tap on Duplicate makes one copy', async ({ page }) => {
  await pressControl(page, /Ladder/);

  await doubleTapControl(page, 'Duplicate');

  await openApp(page);
  await expect(page.getByLabel('I owe 42.50 EUR, 2 items')).toBeVisible();
});

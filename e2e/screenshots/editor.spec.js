const { attachPictures, renderPicture } = require('../pictures');
const { captureScreen, fillField, openApp, pressControl, test, VIEWPORTS } = require('../support');

function scrollToControl(page, name) {
  return page
    .getByRole('button', { name, exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openViewer(page, name) {
  await pressControl(page, name);
  await page.getByRole('img', { name }).locator('img').waitFor();
}

async function attachSamples(page) {
  await attachPictures(page, 'Add photo', [await renderPicture(page, 'concert')]);
  await attachPictures(page, 'Add receipt', [await renderPicture(page, 'receipt')]);
  await scrollToControl(page, 'Receipt 2 of 2');
}

test('new entry', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, 'Quick Add');
  await pressControl(page, 'More');
  await captureScreen(page, 'editor-empty');
  await pressControl(page, 'Item', 'radio');
  await fillField(page, 'Quantity', '0');
  await pressControl(page, 'Save');
  await captureScreen(page, 'editor-errors');

  await pressControl(page, 'Money', 'radio');
  await fillField(page, 'Amount', '80.00');
  await fillField(page, 'Title', 'Festival tickets');
  await pressControl(page, 'Sam');
  await pressControl(page, '2 weeks');
  await captureScreen(page, 'editor-new');
  await fillField(page, 'Private note', 'Sam will pay after the 25th.');
  await attachSamples(page);
  await captureScreen(page, 'editor-attachments');

  await page.goto('/?panel=hidden');
  await page.getByRole('heading', { name: 'New entry' }).waitFor({ timeout: 60_000 });
  await captureScreen(page, 'editor-recovered');
});

test('stored entry', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'Edit');
  await captureScreen(page, 'editor-locked');
  await fillField(page, 'Amount', '40');
  await pressControl(page, 'Save');
  await captureScreen(page, 'editor-below-repaid');
});

test('gallery and viewer', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'Add receipt');
  await captureScreen(page, 'attachments-menu');
  await pressControl(page, 'Close');
  await attachSamples(page);
  await captureScreen(page, 'attachments');

  await openViewer(page, 'Photo 1 of 2');
  await captureScreen(page, 'viewer');
  await pressControl(page, 'Next');
  await pressControl(page, 'Zoom in');
  await captureScreen(page, 'viewer-zoomed');
  await pressControl(page, 'Delete receipt');
  await captureScreen(page, 'viewer-delete');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');

  await attachPictures(page, 'Add photo', [Buffer.from('not an image')]);
  await page.getByRole('alert').waitFor();
  await scrollToControl(page, 'Add photo');
  await captureScreen(page, 'attachments-failed');

  await page.evaluate(() => {
    globalThis.appContext.images.pickImages = () => Promise.reject({ code: 'cameraDenied' });
  });
  await pressControl(page, 'Add photo');
  await pressControl(page, 'Take a photo');
  await scrollToControl(page, 'Open settings');
  await captureScreen(page, 'attachments-denied');

  await page.evaluate(async () => {
    const { files } = globalThis.appContext;
    for (const path of await files.listFiles('photos')) await files.removeFile(path);
  });
  await pressControl(page, 'Back');
  await pressControl(page, /Concert tickets/);
  await scrollToControl(page, 'Add photo');
  await captureScreen(page, 'attachments-missing');
  await pressControl(page, /^Receipt 2 of 2/);
  await page.getByRole('heading', { name: 'Not on this device' }).waitFor();
  await captureScreen(page, 'viewer-missing');
});

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test(`longest values on a ${size} screen`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { scenario: 'extremes' });
    await pressControl(page, /^Lent 88,888/);
    await pressControl(page, 'Edit');
    await captureScreen(page, `editor-${size}`);
    await scrollToControl(page, '1 week');
    await captureScreen(page, `editor-dates-${size}`);
    await attachPictures(page, 'Add receipt', Array(10).fill(await renderPicture(page, 'receipt')));
    await scrollToControl(page, 'Receipt 10 of 10');
    await captureScreen(page, `attachments-full-${size}`);
    await openViewer(page, 'Receipt 10 of 10');
    await captureScreen(page, `viewer-${size}`);
  });
}

const { attachPictures, renderPicture } = require('../pictures');
const { expect, fillField, openApp, pressControl, test, waitUntilTappable } = require('../support');

const LOCATION_TEXT = 'GPS 52.52N 13.40E';

function addExifSegment(jpeg, text) {
  const payload = Buffer.from(`Exif\0\0${text}`);
  const header = Buffer.of(0xff, 0xe1, 0, payload.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

function listPhotoFiles(page) {
  return page.evaluate(() => globalThis.appContext.files.listFiles('photos'));
}

async function startEntryWithPhoto(page) {
  await openApp(page);
  await pressControl(page, 'Quick Add');
  await fillField(page, 'Amount', '80');
  await fillField(page, 'Find or add a person', 'Sam');
  await pressControl(page, 'More');
  await attachPictures(page, 'Add photo', [addExifSegment(await renderPicture(page, 'concert'), LOCATION_TEXT)]);
  await page.getByRole('button', { name: 'Photo 1 of 1', exact: true }).waitFor();
}

test('stores a 4000 × 3000 photo at 2048 × 1536 without its metadata', async ({ page }) => {
  await startEntryWithPhoto(page);

  await pressControl(page, 'Save');
  await pressControl(page, /^Lent 80.00 EUR to Sam/);
  await pressControl(page, 'Photo 1 of 1');

  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  const [path] = await listPhotoFiles(page);
  const storedImage = await page.evaluate(async (photoPath) => {
    const blob = new Blob([await globalThis.appContext.files.readBytes(photoPath)]);
    const { width, height } = await createImageBitmap(blob);
    return { width, height, text: await blob.text() };
  }, path);
  expect([storedImage.width, storedImage.height]).toEqual([2048, 1536]);
  expect(storedImage.text.includes(LOCATION_TEXT)).toBe(false);
});

test('recovers an unsaved entry and its photo after a reload', async ({ page }) => {
  await startEntryWithPhoto(page);

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('80', { timeout: 60_000 });
  await expect(page.getByRole('button', { name: 'Photo 1 of 1', exact: true }).locator('img')).toBeVisible();
});

test('zooms the viewer on a double tap', async ({ page }) => {
  await startEntryWithPhoto(page);
  await pressControl(page, 'Photo 1 of 1');
  const image = page.getByRole('img', { name: 'Photo 1 of 1' });
  await waitUntilTappable(page, image.locator('img'));

  await image.dblclick({ delay: 40 });

  await expect.poll(async () => (await image.boundingBox()).width).toBe(975);
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
});

test('leaves no file after a discarded entry', async ({ page }) => {
  await startEntryWithPhoto(page);

  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');

  await expect.poll(() => listPhotoFiles(page)).toEqual([]);
});

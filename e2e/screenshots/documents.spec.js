const { captureScreen, fillField, openApp, pressControl, test, VIEWPORTS } = require('../support');

function failAdapterMethod(page, adapterName, methodName) {
  return page.evaluate(
    ([adapter, method]) => {
      globalThis.appContext[adapter][method] = () => Promise.reject(new Error(`${adapter}.${method} failed`));
    },
    [adapterName, methodName],
  );
}

function waitForStatement(page) {
  return page.getByTitle('PDF preview').contentFrame().getByText('Made with Lendkeep').waitFor();
}

test('message about an entry', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'Message');
  await captureScreen(page, 'message-friendly');
  await pressControl(page, 'Neutral', 'radio');
  await captureScreen(page, 'message-neutral');
  await pressControl(page, 'Direct', 'radio');
  await pressControl(page, 'Copy');
  await captureScreen(page, 'message-direct-copied');
  await fillField(page, 'Message text', '');
  await captureScreen(page, 'message-blank');
  await fillField(page, 'Message text', 'Sam, could you bring the 30 on Friday? Pizza’s on me 🍕');
  await captureScreen(page, 'message-edited');
  await pressControl(page, 'Friendly', 'radio');
  await captureScreen(page, 'message-change-tone');
  await pressControl(page, 'Change tone');
  await failAdapterMethod(page, 'sharing', 'shareText');
  await pressControl(page, 'Share');
  await captureScreen(page, 'message-error');
});

test('message with the longest text on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.small);
  await openApp(page, { scenario: 'extremes' });
  await pressControl(page, /^Lent 88,888/);
  await pressControl(page, 'Message');
  await captureScreen(page, 'message-small');
});

test('PDF of an entry', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, /Concert tickets/);
  await pressControl(page, 'PDF');
  await waitForStatement(page);
  await captureScreen(page, 'pdf-entry');
  await pressControl(page, 'Done');
  await failAdapterMethod(page, 'printer', 'printToFile');
  await pressControl(page, 'PDF');
  await captureScreen(page, 'pdf-error');
});

test('message and PDF about a person', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, 'People', 'tab');
  await pressControl(page, /^Mei/);
  await pressControl(page, 'Message');
  await captureScreen(page, 'message-person');
  await pressControl(page, 'Close');
  await pressControl(page, 'PDF');
  await waitForStatement(page);
  await captureScreen(page, 'pdf-person');
});

test('CSV export', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Export CSV');
  await captureScreen(page, 'export-csv');
  await failAdapterMethod(page, 'files', 'writeText');
  await pressControl(page, /^Entries/);
  await captureScreen(page, 'export-csv-error');
});

test('CSV export without entries', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Export CSV');
  await captureScreen(page, 'export-csv-empty');
});

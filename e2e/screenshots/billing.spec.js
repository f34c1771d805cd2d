const { captureScreen, fillField, openApp, pressControl, test, VIEWPORTS } = require('../support');

function callBillingControl(page, methodName, value) {
  return page.evaluate(([name, argument]) => globalThis.appContext.billing[name](argument), [methodName, value]);
}

async function saveEleventhEntry(page) {
  await pressControl(page, 'Quick Add');
  await fillField(page, 'Amount', '20.00');
  await pressControl(page, 'Sam');
  await pressControl(page, 'Save');
}

async function buyWithOutcome(page, outcome) {
  await callBillingControl(page, 'setPurchaseOutcome', outcome);
  await pressControl(page, 'Buy for €7.99');
}

test('every state of Upgrade', async ({ page }) => {
  await openApp(page, { scenario: 'freeTierLimits' });
  await callBillingControl(page, 'setConnectivity', 'stalled');
  await saveEleventhEntry(page);
  await captureScreen(page, 'upgrade-price-loading');
  await callBillingControl(page, 'setConnectivity', 'unreachable');
  await captureScreen(page, 'upgrade-unreachable');
  await callBillingControl(page, 'setConnectivity', 'reachable');
  await pressControl(page, 'Try again');
  await captureScreen(page, 'upgrade');
  await pressControl(page, 'Restore purchase');
  await captureScreen(page, 'upgrade-nothing-to-restore');

  await callBillingControl(page, 'setConnectivity', 'stalled');
  await buyWithOutcome(page, 'cancel');
  await captureScreen(page, 'upgrade-buying');
  await callBillingControl(page, 'setConnectivity', 'reachable');
  await captureScreen(page, 'upgrade-cancelled');
  await buyWithOutcome(page, 'fail');
  await captureScreen(page, 'upgrade-failed');
  await buyWithOutcome(page, 'pending');
  await captureScreen(page, 'upgrade-pending');
  await callBillingControl(page, 'setOwnsPro', true);
  await captureScreen(page, 'upgrade-success');

  await pressControl(page, 'Continue');
  await pressControl(page, 'Settings', 'tab');
  await captureScreen(page, 'plan-pro');
  await pressControl(page, /^Lendkeep Pro/);
  await captureScreen(page, 'upgrade-already-pro');
  await pressControl(page, 'Done');
  await callBillingControl(page, 'setOwnsPro', false);
  await captureScreen(page, 'plan-refunded');
  await pressControl(page, 'Restore purchase');
  await captureScreen(page, 'plan-nothing-to-restore');
});

test('the people limit', async ({ page }) => {
  await openApp(page, { scenario: 'freeTierLimits' });
  await pressControl(page, 'People', 'tab');
  await pressControl(page, 'Add person');
  await fillField(page, 'Name', 'Mei');
  await pressControl(page, 'Save');
  await captureScreen(page, 'upgrade-people-limit');
});

// A browser cannot scale text, but a window this narrow gets the same compact layout as very large text.
const COMPACT_VIEWPORT = { width: 296, height: 568 };

for (const [size, viewport] of Object.entries({ ...VIEWPORTS, compact: COMPACT_VIEWPORT })) {
  test(`the plan and Upgrade on a ${size} screen`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { scenario: 'freeTierLimits' });
    await pressControl(page, 'Settings', 'tab');
    await page.getByLabel('Open entries: 10 of 10').waitFor();
    await captureScreen(page, `plan-free-${size}`);
    await pressControl(page, 'Upgrade');
    await captureScreen(page, `upgrade-${size}`);
    await buyWithOutcome(page, 'fail');
    await captureScreen(page, `upgrade-failed-${size}`);
  });
}

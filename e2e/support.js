const { expect, test: baseTest } = require('@playwright/test');

const START_TIME = '2027-01-10T09:41:00+01:00';
const HIDDEN_DEV_HANDLE_STYLE = '[aria-label="Open dev panel"] { visibility: hidden }';

/**
 * Playwright's `test`, with the page's clock started at `START_TIME`. It fails on any request that leaves the dev
 * server, and on any console error that the option `expectedErrorPattern` does not match.
 */
const test = baseTest.extend({
  expectedErrorPattern: [null, { option: true }],
  page: async ({ page, baseURL, expectedErrorPattern }, runTest) => {
    await page.clock.setSystemTime(START_TIME);
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const isExternal = request.url().startsWith('http') && !request.url().startsWith(baseURL);
      if (isExternal) problems.push(`request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems.filter((problem) => !expectedErrorPattern?.test(problem))).toEqual([]);
  },
});

/** Opens the dev entry, with `scenario` loaded if given, and waits for the tab bar. */
async function openApp(page, { scenario = '', hasPanel = false } = {}) {
  await page.goto(`/?scenario=${scenario}&panel=${hasPanel ? 'shown' : 'hidden'}`, { timeout: 170_000 });
  await page.getByRole('tab', { name: 'Home' }).waitFor({ timeout: 60_000 });
}

/** Playwright would retry a click that the double tap guard blocks, but it scrolls the screen between attempts. */
async function waitUntilTappable(page, control) {
  await control.waitFor();
  await page.getByTestId('doubleTapGuard').waitFor({ state: 'detached' });
}

/** Clicks the control with this exact name, or a name that matches a RegExp. */
async function pressControl(page, name, role = 'button') {
  const control = page.getByRole(role, { name, exact: true });
  await waitUntilTappable(page, control);
  await control.click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Drags the Home row named `name` to the left, which reveals its actions. */
async function swipeRow(page, name) {
  const row = page.getByRole('button', { name });
  await waitUntilTappable(page, row);
  await row.hover();
  const { y } = await row.boundingBox();
  await page.mouse.move(340, y + 30);
  await page.mouse.down();
  await page.mouse.move(100, y + 30, { steps: 12 });
  await page.mouse.up();
}

/** Runs `sql` on the app's database without notifying the screens. */
function runSql(page, sql) {
  return page.evaluate((statement) => globalThis.appContext.database.write(({ run }) => run(statement)), sql);
}

/** Writes `screenshots/<name>-dark.png` and `screenshots/<name>-light.png`. */
async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    // Images decode and lists measure themselves over several frames.
    await page.waitForTimeout(350);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png`, style: HIDDEN_DEV_HANDLE_STYLE });
  }
}

const VIEWPORTS = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

module.exports = {
  captureScreen,
  expect,
  fillField,
  openApp,
  pressControl,
  runSql,
  swipeRow,
  test,
  VIEWPORTS,
  waitUntilTappable,
};

const { expect, test: baseTest } = require('@playwright/test');

/** Playwright's `test`, failing on any console error and any request that leaves the dev server. */
const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const isExternal = request.url().startsWith('http') && !request.url().startsWith(baseURL);
      if (isExternal) problems.push(`request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the dev entry, with `scenario` loaded if given, and waits for the tab bar. */
async function openApp(page, { scenario = '', hasPanel = false } = {}) {
  await page.goto(`/?scenario=${scenario}&panel=${hasPanel ? 'shown' : 'hidden'}`, { timeout: 170_000 });
  await page.getByRole('tab', { name: 'Home' }).waitFor({ timeout: 60_000 });
}

/** Clicks the control with this exact name, or a name that matches a RegExp. */
function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Writes `screenshots/<name>-dark.png` and `screenshots/<name>-light.png`. */
async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    // Images decode and lists measure themselves over several frames.
    await page.waitForTimeout(350);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}

const VIEWPORTS = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

module.exports = { captureScreen, expect, fillField, openApp, pressControl, test, VIEWPORTS };

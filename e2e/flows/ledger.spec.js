const { expect, fillField, openApp, pressControl, swipeRow, test } = require('../support');

test('a loan is added, repaid, found after a reload and completed', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Quick Add');
  await page.keyboard.type('50');
  await fillField(page, 'Find or add a person', 'Sam');
  await pressControl(page, '1 week');
  await pressControl(page, 'Save');

  await pressControl(page, /^Lent 50.00 EUR to Sam/);
  await pressControl(page, 'Record repayment');
  await fillField(page, 'Amount', '20');
  await pressControl(page, 'Save repayment');
  await expect(page.getByText('20.00 of 50.00 EUR paid back')).toBeVisible();

  await page.reload();
  await pressControl(page, /^Lent 30.00 EUR to Sam/);
  await pressControl(page, 'Record repayment');
  await pressControl(page, 'Save and complete');
  await pressControl(page, 'Back');
  await expect(page.getByText('Nothing open')).toBeVisible();

  await pressControl(page, 'Completed', 'tab');
  await expect(page.getByRole('button', { name: /^Lent 50.00 EUR to Sam, Paid back/ })).toBeVisible();
});

test('a swipe returns an item', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });

  await swipeRow(page, /^Borrowed Ladder/);
  await pressControl(page, 'Mark returned');

  await expect(page.getByRole('button', { name: /^Borrowed Ladder/ })).toBeHidden();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Quick Add');
  const heading = page.getByRole('heading', { name: 'Quick Add' });

  await page.getByTestId('doubleTapGuard').waitFor({ state: 'detached' });
  await heading.hover();
  const { y } = await heading.boundingBox();
  await page.mouse.down();
  await page.mouse.move(200, y + 250, { steps: 12 });
  await page.mouse.up();

  await expect(heading).toBeHidden();
});

const { captureScreen, fillField, openApp, pressControl, runSql, test, VIEWPORTS } = require('../support');

async function openPeopleTab(page, scenario) {
  await openApp(page, { scenario });
  await pressControl(page, 'People', 'tab');
  await page.getByRole('heading', { name: scenario ? /^Open/ : 'Nobody here yet' }).waitFor();
}

async function openPerson(page, name) {
  await pressControl(page, new RegExp(`^${name}`));
  await page.getByRole('button', { name: 'New entry' }).waitFor();
}

async function openSettleUp(page) {
  await pressControl(page, 'Settle up');
  await page.getByRole('heading', { name: 'Earliest due first' }).waitFor();
}

async function addBorrowedEntry(page, { amount, title }) {
  await pressControl(page, 'New entry');
  await pressControl(page, 'I borrowed', 'radio');
  await fillField(page, 'Amount', amount);
  await fillField(page, 'Title', title);
  await pressControl(page, 'Save');
  await page.getByRole('button', { name: new RegExp(title) }).waitFor();
}

test('adding and deleting a person', async ({ page }) => {
  await openPeopleTab(page);
  await captureScreen(page, 'people-empty');
  await pressControl(page, 'Add person');
  await captureScreen(page, 'person-editor-empty');
  await pressControl(page, /^Import from contacts/);
  await pressControl(page, 'Deny access');
  await pressControl(page, 'Save');
  await captureScreen(page, 'person-editor-denied');
  await pressControl(page, /^Import from contacts/);
  await pressControl(page, 'Zoë Moreau');
  await captureScreen(page, 'person-editor-contact');
  await pressControl(page, 'Save');

  await pressControl(page, 'Add person');
  await fillField(page, 'Name', 'zoe moreau');
  await captureScreen(page, 'person-editor-duplicate');
  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');

  await openPerson(page, 'Zoë Moreau');
  await captureScreen(page, 'person-empty');
  await pressControl(page, 'More actions');
  await pressControl(page, 'Delete person');
  await captureScreen(page, 'person-delete');
  await pressControl(page, 'Cancel');
  await runSql(page, 'UPDATE people SET deleted_at = 1');
  await pressControl(page, 'Edit');
  await page.getByText('Person not found').waitFor();
  await captureScreen(page, 'person-not-found');
});

test('the people list and each kind of person', async ({ page }) => {
  await openPeopleTab(page, 'sample');
  await captureScreen(page, 'people');
  await fillField(page, 'Search people', 'Noor');
  await captureScreen(page, 'people-no-results');
  await pressControl(page, 'Clear search');

  const statesByName = { Sam: 'money', Mei: 'currencies', Jonas: 'items', Mum: 'all-square' };
  for (const [name, state] of Object.entries(statesByName)) {
    await openPerson(page, name);
    await captureScreen(page, `person-${state}`);
    await pressControl(page, 'Back');
  }
  await openPerson(page, 'Mum');
  await pressControl(page, 'More actions');
  await pressControl(page, 'Delete person');
  await captureScreen(page, 'person-delete-blocked');
});

test('settling up', async ({ page }) => {
  await openPeopleTab(page, 'sample');
  await openPerson(page, 'Sam');
  await openSettleUp(page);
  await fillField(page, 'Amount', '100.00');
  await captureScreen(page, 'settle-up');
  await fillField(page, 'Amount', '300');
  await captureScreen(page, 'settle-up-too-much');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard');

  await addBorrowedEntry(page, { amount: '270', title: 'Sofa' });
  await captureScreen(page, 'person-even');
  await openSettleUp(page);
  await captureScreen(page, 'settle-up-offset-only');
  await pressControl(page, 'Close');

  await addBorrowedEntry(page, { amount: '85', title: 'Electricity' });
  await captureScreen(page, 'person-both-ways');
  await openSettleUp(page);
  await captureScreen(page, 'settle-up-offset');
  await pressControl(page, 'Record payment');
  await page.getByText('Nothing is open between you.').waitFor();
  await captureScreen(page, 'person-settled');
});

test('a person with a long history', async ({ page }) => {
  await openPeopleTab(page, 'large');
  await captureScreen(page, 'people-large');
  await openPerson(page, 'Aiko Berg');
  await captureScreen(page, 'person-large');
});

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test(`people with extreme content on a ${size} screen`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openPeopleTab(page, 'extremes');
    await captureScreen(page, `people-${size}`);
    await openPerson(page, 'Maximiliana');
    await captureScreen(page, `person-${size}`);
    await openSettleUp(page);
    await captureScreen(page, `settle-up-${size}`);
    await pressControl(page, 'Close');
    await pressControl(page, 'Edit');
    await captureScreen(page, `person-editor-${size}`);
  });
}

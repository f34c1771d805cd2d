const { expect, fillField, openApp, pressControl, test } = require('../support');

async function addEntry(page, direction, amount) {
  await pressControl(page, 'New entry');
  await pressControl(page, direction, 'radio');
  await fillField(page, 'Amount', amount);
  await pressControl(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Quick Add' })).toBeHidden();
}

test('imports a contact, settles up with an offset and undoes it', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'People', 'tab');
  await pressControl(page, 'Add person');
  await pressControl(page, /^Import from contacts/);
  await pressControl(page, 'Zoë Moreau');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Zoë Moreau');
  await pressControl(page, 'Save');
  await pressControl(page, 'Zoë Moreau, No entries yet');
  await addEntry(page, 'I lent', '12');
  await addEntry(page, 'I lent', '8');
  await addEntry(page, 'I borrowed', '5');

  await pressControl(page, 'Settle up');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('15.00');
  await pressControl(page, 'Record payment');
  await expect(page.getByText('Nothing is open between you.')).toBeVisible();

  await pressControl(page, 'Undo');
  await expect(page.getByText('20.00 EUR owed to me · I owe 5.00 EUR')).toBeVisible();
});

test('picks a contact in Quick Add', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Quick Add');
  await fillField(page, 'Amount', '20');
  await pressControl(page, 'Contacts');
  await pressControl(page, 'Ben Walsh');
  await expect(page.getByText('You lent Ben Walsh 20.00 EUR')).toBeVisible();
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', { name: /^Lent 20.00 EUR to Ben Walsh/ })).toBeVisible();
});

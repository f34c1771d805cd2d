import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('lists a first Quick Add under Upcoming and in the total owed to me', async () => {
  await renderApp(await createTestContext());

  await pressControl('Quick Add');
  await fillField('Amount', '20.00');
  await fillField('Find or add a person', 'Sam');
  await pressControl('Add “Sam”');
  await pressControl('1 week');
  await pressControl('Save');

  expect(screen.getByText('Upcoming · next 14 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lent 20.00 EUR to Sam, Due Sun 17 Jan' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Owed to me 20.00 EUR')).toBeOnTheScreen();
});

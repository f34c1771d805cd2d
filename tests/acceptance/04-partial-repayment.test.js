import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

test('shows 30.00 remaining and keeps the entry open after 20.00 of 50.00 is repaid', async () => {
  const appContext = await createTestContext();
  await createTestEntry(appContext, { amountMinor: 5000 });
  await renderApp(appContext);

  await pressControl(/^Lent 50.00 EUR to Sam/);
  await pressControl('Record repayment');
  await fillField('Amount', '20.00');
  await pressControl('Save repayment');

  expect(screen.getByLabelText('30.00 EUR')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByRole('button', { name: /^Lent 30.00 EUR to Sam/ })).toBeOnTheScreen();
});

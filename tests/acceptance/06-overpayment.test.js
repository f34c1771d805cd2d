import { screen } from '@testing-library/react-native';
import { getEntryDetail } from '../../src/services/entryQueries';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

test('shows an inline error and saves nothing when 15.00 is entered with 10.00 remaining', async () => {
  const appContext = await createTestContext();
  const entry = await createTestEntry(appContext, { amountMinor: 1000 });
  await renderApp(appContext);

  await pressControl(/^Lent 10.00 EUR to Sam/);
  await pressControl('Record repayment');
  await fillField('Amount', '15.00');
  await pressControl('Save repayment');

  expect(screen.getByText('That’s more than the 10.00 EUR remaining.')).toBeOnTheScreen();
  expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ remainingMinor: 1000, repayments: [] });
});

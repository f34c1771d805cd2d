import { screen } from '@testing-library/react-native';
import { getEntryDetail, getHomeData } from '../../src/services/entryQueries';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestAttachment } from '../support/testAttachments';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

test('duplicates an entry as open and lent today, without its repayments or photo', async () => {
  const appContext = await createTestContext();
  const original = await createTestEntry(appContext, {
    title: 'Concert tickets',
    amountMinor: 5000,
    lentOn: '2027-01-01',
  });
  await createTestRepayment(appContext, original, 1000);
  await createTestRepayment(appContext, original, 500);
  await createTestAttachment(appContext, original);
  await renderApp(appContext);
  await pressControl(/Concert tickets/);
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();

  await pressControl('Duplicate');

  expect(screen.getByText('Nothing paid back yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).not.toBeOnTheScreen();
  const { entries } = await getHomeData(appContext);
  const copy = entries.find(({ id }) => id !== original.id);
  expect(await getEntryDetail(appContext, copy.id)).toMatchObject({
    status: 'open',
    title: 'Concert tickets',
    amountMinor: 5000,
    lentOn: '2027-01-10',
    repayments: [],
    attachments: [],
  });
});

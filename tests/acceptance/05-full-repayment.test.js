import { screen } from '@testing-library/react-native';
import { advanceTimers, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext();
  const entry = await createTestEntry(appContext, { amountMinor: 5000, dueOn: '2027-01-17' });
  await createTestRepayment(appContext, entry, 2000);
  await renderApp(appContext);
});

async function repayRemainingBalance() {
  await pressControl(/^Lent 30.00 EUR to Sam/);
  await pressControl('Record repayment');
  await pressControl('Save and complete');
  await runAndSettle(() => advanceTimers(1000));
}

test('moves the entry to Completed when the remaining 30.00 is repaid', async () => {
  await repayRemainingBalance();

  await pressControl('Back');
  expect(screen.getByText('Nothing open')).toBeOnTheScreen();
  await pressControl('Completed', 'tab');
  expect(
    screen.getByRole('button', { name: 'Lent 50.00 EUR to Sam, Concert tickets, Paid back 10 Jan' }),
  ).toBeOnTheScreen();
});

test('cancels the reminders of the repaid entry', async () => {
  expect(await appContext.notifications.getScheduled()).toHaveLength(1);

  await repayRemainingBalance();

  expect(await appContext.notifications.getScheduled()).toEqual([]);
});

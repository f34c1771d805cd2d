import { screen } from '@testing-library/react-native';
import { deliverNextReminder } from '../support/reminders';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

let appContext;
let notification;

beforeEach(async () => {
  appContext = await createTestContext();
  await createTestEntry(appContext, { kind: 'item', title: 'Ladder', dueOn: '2027-01-17' });
  notification = await deliverNextReminder(appContext);
});

test('shows an item as completed at the next launch after Mark returned on its reminder', async () => {
  const response = appContext.notifications.respond(notification, 'complete');
  appContext.actionQueue.enqueueAction({ ...response, actedAt: appContext.clock.getNow() });

  await renderApp(appContext);

  expect(screen.getByText('Nothing open')).toBeOnTheScreen();
  await pressControl('Completed', 'tab');
  expect(screen.getByRole('button', { name: /Ladder/ })).toBeOnTheScreen();
});

test('completes an item after Mark returned while the app is open', async () => {
  await renderApp(appContext);

  await runAndSettle(() => appContext.notifications.respond(notification, 'complete'));

  expect(screen.getByText('Nothing open')).toBeOnTheScreen();
});

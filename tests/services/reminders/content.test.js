import { getScheduledRequests } from '../../support/reminders';
import { createTestContext, createTestEntry, createTestRepayment } from '../../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext();
});

async function scheduleEntry(fields) {
  await createTestEntry(appContext, { dueOn: '2027-01-17', ...fields });
  return getScheduledRequests(appContext);
}

test.each([
  ['lent', 'money', 'Due to be paid back to you today. A friendly note may be all it takes.'],
  ['lent', 'item', 'Due back with you today. A friendly note may be all it takes.'],
  ['borrowed', 'money', 'You planned to pay this back today.'],
  ['borrowed', 'item', 'You planned to return this today.'],
])('words the due-day reminder for direction %s and kind %s', async (direction, kind, expectedBody) => {
  const [request] = await scheduleEntry({ direction, kind });

  expect(request.body).toBe(expectedBody);
});

test('says tomorrow on the day before', async () => {
  const [request] = await scheduleEntry({ reminderPlan: 'dayBefore_onDue' });

  expect(request.body).toBe('Due to be paid back to you tomorrow.');
});

test('names the due date in a weekly reminder', async () => {
  const [, request] = await scheduleEntry({ reminderPlan: 'weekly_after' });

  expect(request.body).toBe('This was due to be paid back on 17 January. It may have slipped their mind.');
});

test('names the person, the amount and the title of a money entry', async () => {
  const [request] = await scheduleEntry();

  expect(request).toMatchObject({ title: 'Sam · 50.00 EUR', subtitle: 'Concert tickets' });
});

test('omits the default title of a money entry', async () => {
  const [request] = await scheduleEntry({ title: '' });

  expect(request.subtitle).toBeNull();
});

test('names the quantity of an item', async () => {
  const [request] = await scheduleEntry({ kind: 'item', title: 'Clamps', quantity: 3 });

  expect(request.title).toBe('Sam · 3 × Clamps');
});

test('does not interpret placeholders in a name or title', async () => {
  const [request] = await scheduleEntry({
    personName: 'Tom & Jerry',
    kind: 'item',
    title: '{{date}} $t(x)',
    quantity: 2,
  });

  expect(request.title).toBe('Tom & Jerry · 2 × {{date}} $t(x)');
});

test('updates the amount after a partial repayment', async () => {
  const [{ entryId }] = await scheduleEntry();

  await createTestRepayment(appContext, { id: entryId }, 2000);

  expect(await getScheduledRequests(appContext)).toMatchObject([{ title: 'Sam · 30.00 EUR' }]);
});

import { completeEntry } from '../../src/services/entries';
import { getMessages } from '../../src/services/messages/messages';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

const BORROWED = { direction: 'borrowed' };
const ITEM = { kind: 'item', title: 'Ladder' };

let appContext;

beforeEach(async () => {
  appContext = await createTestContext({ isPro: true });
});

async function createEntries(fieldsList) {
  const entries = [];
  for (const fields of fieldsList) entries.push(await createTestEntry(appContext, { lentOn: '2026-12-12', ...fields }));
  return entries;
}

async function getPersonMessages([{ personId }]) {
  const { messagesByTone } = await getMessages(appContext, { personId });
  return messagesByTone;
}

test('lists both directions, items and the net balance of each currency', async () => {
  const entries = await createEntries([
    { dueOn: '2027-01-07' },
    { ...ITEM, title: 'Clamps', quantity: 3, dueOn: '2027-01-17' },
    { ...BORROWED, title: 'Coffee', amountMinor: 500, dueOn: '2027-01-10' },
    { ...BORROWED, title: '', amountMinor: 4500, currency: 'JPY' },
  ]);
  await createTestRepayment(appContext, entries[0], 2000);

  expect((await getPersonMessages(entries)).friendly.split('\n')).toEqual([
    'Hi Sam! Thanks for what you’ve paid back so far. Here’s a little round-up, so it’s all in one place.',
    '',
    'I lent you:',
    '• 30.00 EUR left for Concert tickets (was due 7 January)',
    '• 3 × Clamps (due 17 January)',
    '',
    'You lent me:',
    '• 5.00 EUR for Coffee (due today)',
    '• 4,500 JPY',
    '',
    'All in, that leaves 25.00 EUR to come back to me, and 4,500 JPY for me to pay you. I haven’t forgotten my side. Let’s sort it all out whenever suits you 🙂',
  ]);
});

test.each([
  [
    'a lent entry is due',
    [{ dueOn: '2027-01-10' }, ITEM],
    'Please sort out what’s due in the next few days. Thank you.',
  ],
  ['no lent entry is due', [{}, ITEM], 'Please let me know when to expect everything back. Thank you.'],
  [
    'the user owes on balance',
    [{ amountMinor: 500, dueOn: '2027-01-07' }, BORROWED],
    'All in, that leaves 45.00 EUR for me to pay you. I haven’t forgotten. I’ll sort it out.',
  ],
  [
    'the money evens out',
    [{}, BORROWED],
    'The money evens out, so there’s nothing to pay either way. Let’s call it settled.',
  ],
  [
    'items are open both ways',
    [ITEM, { ...ITEM, ...BORROWED }],
    'Please suggest a day for us to sort out both sides. Thank you.',
  ],
])('chooses the closing when %s', async (situation, fieldsList, expectedClosing) => {
  const { direct } = await getPersonMessages(await createEntries(fieldsList));

  expect(direct.split('\n').pop()).toBe(expectedClosing);
});

test('totals the entries that do not fit a long list', async () => {
  const datedEntries = Array(7).fill({ dueOn: '2027-01-17' });
  const entries = await createEntries([...datedEntries, {}, {}, { currency: 'USD' }, ITEM]);

  const { neutral } = await getPersonMessages(entries);

  expect(neutral.match(/^•.*/gm).slice(7)).toEqual(['• 4 more, adding up to 100.00 EUR, 50.00 USD and 1 item']);
});

test('leaves out the entries of other people', async () => {
  const entries = await createEntries([{}, ITEM, { personName: 'Mei', title: 'Groceries' }]);

  expect((await getPersonMessages(entries)).neutral).not.toContain('Groceries');
});

test('uses the message of the entry when only one is open', async () => {
  const entries = await createEntries([ITEM, {}]);
  await completeEntry(appContext, entries[1].id);

  expect((await getPersonMessages(entries)).direct).toBe(
    'Sam, please return my Ladder in the next few days. Thank you.',
  );
});

test('says that nothing is open when every entry is completed', async () => {
  const entries = await createEntries([{}]);
  await completeEntry(appContext, entries[0].id);

  expect((await getPersonMessages(entries)).neutral).toBe(
    'Hi Sam, just confirming that nothing is open between us. Thanks.',
  );
});

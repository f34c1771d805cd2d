import { completeEntry, deleteEntry } from '../../src/services/entries';
import { getMessages, MESSAGE_TONES, shareMessage } from '../../src/services/messages/messages';
import { addRepayment } from '../../src/services/transactionSteps';
import { runWriteTransaction } from '../../src/services/writeTransaction';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext({ isPro: true });
});

function createOverdueEntry(fields) {
  return createTestEntry(appContext, { lentOn: '2026-12-12', dueOn: '2027-01-07', ...fields });
}

async function getEntryMessages(entry) {
  const { messagesByTone } = await getMessages(appContext, { entryId: entry.id });
  return messagesByTone;
}

test.each([
  [
    'friendly',
    'Hi Sam! Thanks for the 20.00 EUR so far. Just a little nudge about the remaining 30.00 EUR for Concert tickets, which we’d pencilled in for 7 January. Whenever you get a moment 🙂',
  ],
  [
    'neutral',
    'Hi Sam, a quick reminder that the remaining 30.00 EUR for Concert tickets was due on 7 January. Could you let me know when you can send it? Thanks.',
  ],
  [
    'direct',
    'Sam, the remaining 30.00 EUR for Concert tickets was due on 7 January. Please send it in the next few days. Thank you.',
  ],
])('writes the %s message about partly repaid, overdue money', async (tone, expectedMessage) => {
  const entry = await createOverdueEntry({ personName: 'Sam Berg' });
  await createTestRepayment(appContext, entry, 2000);

  expect((await getEntryMessages(entry))[tone]).toBe(expectedMessage);
});

test.each([
  ['2027-01-10', 'Sam, the 50.00 EUR is due today. Please send it over. Thank you.'],
  ['2027-01-17', 'Sam, the 50.00 EUR is due on 17 January. Please send it by then. Thank you.'],
  ['2028-03-01', 'Sam, the 50.00 EUR is due on 1 March 2028. Please send it by then. Thank you.'],
  [null, 'Sam, please send me the 50.00 EUR in the next few days. Thank you.'],
])('names only the amount of untitled money with dueOn %s', async (dueOn, expectedMessage) => {
  const entry = await createTestEntry(appContext, { title: '', dueOn });

  expect((await getEntryMessages(entry)).direct).toBe(expectedMessage);
});

test.each([
  [{ title: 'Ladder' }, 'return my Ladder by'],
  [{ title: 'My blue tent' }, 'return my blue tent by'],
  [{ title: 'Clamps', quantity: 3 }, 'return my 3 × Clamps by'],
  [{ title: 'Ladder', direction: 'borrowed' }, 'returning your Ladder.'],
  [{ title: 'Sam’s ladder', direction: 'borrowed' }, 'returning your ladder.'],
])('fits the item %j into the sentence', async (fields, expectedText) => {
  const entry = await createTestEntry(appContext, { kind: 'item', dueOn: '2027-01-17', ...fields });

  expect((await getEntryMessages(entry)).direct).toContain(expectedText);
});

test.each(['Tom & Jerry', '{{amount}}', '{{date}}', '$t(message.unknownName)', '$&'])(
  'keeps the name and title %s as typed',
  async (text) => {
    const entry = await createTestEntry(appContext, { personName: text, title: text, dueOn: '2027-01-17' });

    expect((await getEntryMessages(entry)).direct).toBe(
      `${text}, the 50.00 EUR for ${text} is due on 17 January. Please send it by then. Thank you.`,
    );
  },
);

test('does not thank the person for an offset', async () => {
  const entry = await createOverdueEntry();
  await runWriteTransaction(appContext, (transaction) =>
    addRepayment(transaction, { entryId: entry.id, amountMinor: 500, paidOn: '2027-01-10', kind: 'offset' }),
  );

  expect((await getEntryMessages(entry)).friendly).toMatch(/^Hi Sam! Just a little nudge about the remaining 45.00/);
});

test('does not thank the person for a repayment that the user made', async () => {
  const entry = await createOverdueEntry({ direction: 'borrowed' });
  await createTestRepayment(appContext, entry, 2000);

  expect((await getEntryMessages(entry)).friendly).toMatch(/^Hi Sam! I haven’t forgotten the remaining 30.00/);
});

test('confirms a completed entry instead of asking for it', async () => {
  const entry = await createOverdueEntry();
  await completeEntry(appContext, entry.id);

  expect((await getEntryMessages(entry)).direct).toBe('Sam, the 50.00 EUR for Concert tickets is settled. Thank you.');
});

test('greets without a name when the person has not synced yet', async () => {
  const entry = await createOverdueEntry();
  await appContext.database.write((executor) => executor.run('DELETE FROM people'));

  expect((await getEntryMessages(entry)).friendly).toMatch(/^Hi there! Just/);
});

test('returns null for a deleted entry', async () => {
  const entry = await createOverdueEntry();
  await deleteEntry(appContext, entry.id);

  expect(await getMessages(appContext, { entryId: entry.id })).toBeNull();
});

test('reports a share sheet that fails to open', async () => {
  appContext.sharing.setFailing(true);

  await expect(shareMessage(appContext, 'Hi')).rejects.toMatchObject({ code: 'shareSheetFailed' });
});

describe('every combination of tone, direction, subject and due group', () => {
  const SUBJECTS = [{ title: 'Dinner' }, { title: '' }, { kind: 'item', title: 'Clamps', quantity: 3 }];
  const DUE_DATES = ['2027-01-07', '2027-01-10', '2027-01-17', null];
  const messages = [];

  beforeAll(async () => {
    appContext = await createTestContext({ isPro: true });
    for (const direction of ['lent', 'borrowed']) {
      for (const fields of SUBJECTS.flatMap((subject) => DUE_DATES.map((dueOn) => ({ ...subject, dueOn })))) {
        const messagesByTone = await getEntryMessages(await createOverdueEntry({ direction, ...fields }));
        messages.push(...MESSAGE_TONES.map((tone) => ({ direction, ...fields, text: messagesByTone[tone] })));
      }
    }
  });

  function findTexts(isMatch) {
    return messages.filter(isMatch).map(({ text }) => text);
  }

  test('has its own text', () => {
    expect(new Set(messages.map(({ text }) => text)).size).toBe(72);
  });

  test('has no unfilled placeholder or untranslated key', () => {
    expect(findTexts(({ text }) => /[{}]|message\.|undefined|null| {2}| [.,]/.test(text))).toEqual([]);
  });

  test('names the amount or the item', () => {
    expect(findTexts(({ text }) => !/50\.00 EUR|3 × Clamps/.test(text))).toEqual([]);
  });

  test('names the due date if there is one', () => {
    expect(findTexts(({ dueOn, text }) => (dueOn !== null) !== /7 January|today/.test(text))).toEqual([]);
  });

  test('says that a borrower has not forgotten', () => {
    expect(findTexts(({ direction, text }) => direction === 'borrowed' && !/haven’t forgotten/.test(text))).toEqual([]);
  });

  test('asks for nothing on behalf of a borrower', () => {
    const REQUEST = /\?|please|could you|let me know/i;

    expect(findTexts(({ direction, text }) => direction === 'borrowed' && REQUEST.test(text))).toEqual([]);
  });
});

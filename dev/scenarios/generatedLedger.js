import { getDerivedEntryColumns } from '../../src/db/entries';
import { buildInsertStatement } from '../../src/db/rows';
import { addCalendarDays } from '../../src/domain/calendarDates';
import { normalizeSearchText } from '../../src/domain/text';
import { runWriteTransaction } from '../../src/services/writeTransaction';

const FIRST_NAMES = 'Sam Priya Jonas Mei Zoë Omar Léa Tomás Aiko Nia Ivan Noor Finn Ana Kofi Ines Raj Eva Luis Yara';
const LAST_NAMES = 'Berg Okafor Tanaka Silva Novak Haddad Moreau Kim Rossi Walsh';
const MONEY_TITLES = ['Dinner', 'Concert tickets', 'Groceries', 'Taxi home', 'Rent share', 'Train fare', 'Money'];
const ITEM_TITLES = ['Cordless drill', 'Ladder', 'Tent', 'Paperback', 'Camera lens', 'Bike pump'];
const CURRENCIES = ['EUR', 'EUR', 'EUR', 'EUR', 'USD', 'JPY'];
const HISTORY_DAY_COUNT = 1800;
const MAX_FUTURE_DAY_COUNT = 90;
const DAY_MS = 86_400_000;
const ROWS_PER_STATEMENT = 200;

/** Returns a seeded function that yields an integer in [0, bound). */
function createRandomSource(seed) {
  let state = seed;
  return (bound) => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
}

function generatePeople({ now, createId }, personCount) {
  const [firstNames, lastNames] = [FIRST_NAMES.split(' '), LAST_NAMES.split(' ')];
  const createdAt = now - HISTORY_DAY_COUNT * DAY_MS;
  return Array.from({ length: personCount }, (_, index) => {
    const lastName = lastNames[Math.floor(index / firstNames.length) % lastNames.length];
    const name = `${firstNames[index % firstNames.length]} ${lastName}`;
    return { id: createId(), name, searchText: normalizeSearchText(name), createdAt, updatedAt: createdAt };
  });
}

function generateLedger(transaction, { entryCount, openCount, repaymentCount, personCount, seed }) {
  const { now, today, createId } = transaction;
  const getRandomInteger = createRandomSource(seed);
  const pickRandom = (values) => values[getRandomInteger(values.length)];
  const dates = Array.from({ length: HISTORY_DAY_COUNT + MAX_FUTURE_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index - HISTORY_DAY_COUNT),
  );
  const people = generatePeople(transaction, personCount);
  const entries = [];
  const repayments = [];

  for (let index = 0; index < entryCount; index += 1) {
    const isOpen = index >= entryCount - openCount;
    const isMoney = getRandomInteger(4) > 0;
    const ageInDays = 1 + getRandomInteger(isOpen ? 60 : HISTORY_DAY_COUNT - 1);
    const createdAt = now - ageInDays * DAY_MS;
    const lentOnIndex = HISTORY_DAY_COUNT - ageInDays;
    const dueOn = getRandomInteger(5) > 0 ? dates[lentOnIndex + getRandomInteger(MAX_FUTURE_DAY_COUNT)] : null;
    const entry = {
      id: createId(),
      personId: pickRandom(people).id,
      direction: getRandomInteger(3) > 0 ? 'lent' : 'borrowed',
      kind: isMoney ? 'money' : 'item',
      title: pickRandom(isMoney ? MONEY_TITLES : ITEM_TITLES),
      amountMinor: isMoney ? 500 + getRandomInteger(400) * 50 : null,
      currency: isMoney ? pickRandom(CURRENCIES) : null,
      quantity: 1,
      note: getRandomInteger(6) === 0 ? `Reference ${getRandomInteger(100000)}` : null,
      lentOn: dates[lentOnIndex],
      dueOn,
      manuallyCompletedAt: isOpen ? null : createdAt + getRandomInteger(DAY_MS),
      reminderPlan: dueOn ? 'onDue' : 'none',
      reminderTime: '09:00',
      createdAt,
      updatedAt: createdAt,
    };
    const entryRepayments = [];
    if (isMoney && repayments.length < ((index + 1) * repaymentCount) / entryCount) {
      const amountMinor = isOpen ? Math.floor(entry.amountMinor / 2) : entry.amountMinor;
      const fields = { entryId: entry.id, kind: 'payment', amountMinor, currency: entry.currency };
      entryRepayments.push({ id: createId(), ...fields, paidOn: entry.lentOn, createdAt, updatedAt: createdAt });
    }
    entries.push({ ...entry, ...getDerivedEntryColumns(entry, entryRepayments) });
    repayments.push(...entryRepayments);
  }
  return { people, entries, repayments };
}

/** Inserts a seeded ledger dated relative to today. The defaults are 500 open entries and one repayment per two. */
export function insertGeneratedLedger(appContext, { entryCount, ...size }) {
  const defaults = { openCount: 500, repaymentCount: entryCount / 2, personCount: 200, seed: 7 };
  async function insertRows(transaction) {
    const rowsByTable = generateLedger(transaction, { ...defaults, ...size, entryCount });
    for (const [table, rows] of Object.entries(rowsByTable)) {
      for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
        const { sql, params } = buildInsertStatement(table, rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT));
        await transaction.run(sql, params);
      }
    }
    transaction.markChanged();
  }
  return runWriteTransaction(appContext, insertRows, { isLimitExempt: true });
}

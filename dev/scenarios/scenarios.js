import { addCalendarDays } from '../../src/domain/calendarDates';
import { refreshEntitlement } from '../../src/services/billing';
import { completeEntry, createEntry } from '../../src/services/entries';
import { getUsage } from '../../src/services/freeTier';
import { createPerson } from '../../src/services/people';
import { recordRepayment } from '../../src/services/repayments';
import { getToday } from '../../src/services/today';
import { insertGeneratedLedger } from './generatedLedger';
import { EXTREME_LEDGER, FREE_TIER_LEDGER, SAMPLE_LEDGER } from './ledgers';

const DAY_MS = 86_400_000;
const SMALL_LEDGER_SIZE = { entryCount: 10, openCount: 5, personCount: 5 };

/** Returns `appContext` with its clock moved by `dayOffset`, so that a write gets the timestamps of that day. */
function shiftClock(appContext, dayOffset) {
  const { clock } = appContext;
  return { ...appContext, clock: { ...clock, getNow: () => clock.getNow() + dayOffset * DAY_MS } };
}

async function insertLedger(appContext, { personNotes = {}, entries }) {
  const getDate = (dayOffset) => addCalendarDays(getToday(appContext), dayOffset);
  for (const [name, note] of Object.entries(personNotes)) await createPerson(appContext, { name, note });

  for (const { name, lent, due, completed, repayments = [], ...fields } of entries) {
    const dates = { lentOn: getDate(lent), dueOn: due === undefined ? null : getDate(due) };
    const { entry } = await createEntry(appContext, { ...fields, ...dates, person: { name, isTyped: true } });
    for (const [dayOffset, amountMinor, note] of repayments) {
      const repayment = { entryId: entry.id, amountMinor, note, paidOn: getDate(dayOffset) };
      // Just over an hour later, so that a daylight saving change cannot put `paidOn` in the future.
      await recordRepayment(shiftClock(appContext, dayOffset + 0.05), repayment);
    }
    if (completed !== undefined) await completeEntry(shiftClock(appContext, completed), entry.id);
  }
}

export const SCENARIOS = {
  sample: { ownsPro: true, insertData: (appContext) => insertLedger(appContext, SAMPLE_LEDGER) },
  small: { ownsPro: true, insertData: (appContext) => insertGeneratedLedger(appContext, SMALL_LEDGER_SIZE) },
  large: { ownsPro: true, insertData: (appContext) => insertGeneratedLedger(appContext, { entryCount: 10_000 }) },
  extremes: { ownsPro: true, insertData: (appContext) => insertLedger(appContext, EXTREME_LEDGER) },
  freeTierLimits: { ownsPro: false, insertData: (appContext) => insertLedger(appContext, FREE_TIER_LEDGER) },
};

/** Loads a scenario into an empty ledger. Returns false, and changes nothing, when the ledger has any person. */
export async function loadScenarioIfEmpty(appContext, name) {
  if (!(name in SCENARIOS)) throw new RangeError(`scenario ${name} is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  if ((await getUsage(appContext)).people > 0) return false;
  await appContext.billing.setOwnsPro(SCENARIOS[name].ownsPro);
  await refreshEntitlement(appContext);
  await SCENARIOS[name].insertData(appContext);
  return true;
}

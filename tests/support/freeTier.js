import { createTestEntry } from './testContext';

const PERSON_NAMES = ['Sam', 'Mei', 'Jonas'];

/** Creates `entryCount` open entries, titled "Loan 1" and so on, among Sam, Mei and Jonas. Returns the entries. */
export async function createOpenEntries(appContext, entryCount) {
  const entries = [];
  for (let index = 0; index < entryCount; index += 1) {
    const personName = PERSON_NAMES[index % PERSON_NAMES.length];
    entries.push(await createTestEntry(appContext, { personName, title: `Loan ${index + 1}` }));
  }
  return entries;
}

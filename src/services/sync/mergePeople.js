import { insertDistinctPeople, selectDuplicatePeople } from '../../db/duplicatePeople';
import { countPersonEntries, selectEntryReferences } from '../../db/entries';
import { selectPerson, updateLastUsedAt, updatePersonFields } from '../../db/people';
import { deleteRecord, updateRecord } from '../../db/rows';
import { AppError, throwFirstFieldError } from '../../domain/errors';
import { getPersonErrors } from '../../domain/validation';
import { requirePerson } from '../transactionSteps';
import { runWriteTransaction } from '../writeTransaction';

/**
 * Orders the person to keep first: a live one, then the older. The order does not depend on where the user started, so
 * two devices that merge the same pair keep the same person.
 */
function compareByRetention(first, second) {
  const deletionOrder = Number(first.deletedAt !== null) - Number(second.deletedAt !== null);
  return deletionOrder || first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

function joinNotes(people) {
  return [...new Set(people.map((person) => person.note).filter(Boolean))].join('\n') || null;
}

/** Returns the other people with the same name as `personId`. */
export function getDuplicatePeople(appContext, personId) {
  return appContext.database.read((executor) => selectDuplicatePeople(executor, personId));
}

/** Returns the people of `personIds` that still exist, each with its `entryCount`. */
export function getMergePreview(appContext, personIds) {
  return appContext.database.read(async (executor) => {
    const people = [];
    for (const personId of personIds) {
      const person = await selectPerson(executor, personId);
      if (person) people.push({ ...person, entryCount: await countPersonEntries(executor, personId) });
    }
    return people;
  });
}

/** Combines two people under the name of `personId`, with all their entries and both notes. Returns the id kept. */
export function mergePeople(appContext, personId, otherPersonId) {
  return runWriteTransaction(appContext, async (transaction) => {
    if (personId === otherPersonId) {
      throw new AppError(`personId and otherPersonId are both ${personId}`, { code: 'personNotFound' });
    }
    const person = await requirePerson(transaction, personId);
    const otherPerson = await requirePerson(transaction, otherPersonId);
    const [keptPerson, removedPerson] = [person, otherPerson].sort(compareByRetention);
    const fields = {
      name: person.name,
      note: joinNotes([keptPerson, removedPerson]),
      contactId: keptPerson.contactId ?? removedPerson.contactId,
    };
    throwFirstFieldError(`the merge into personId ${keptPerson.id}`, getPersonErrors(fields));

    for (const entry of await selectEntryReferences(transaction, removedPerson.id)) {
      await updateRecord(transaction, 'entries', entry, { personId: keptPerson.id });
    }
    await updatePersonFields(transaction, keptPerson, fields);
    await updateLastUsedAt(transaction, keptPerson.id);
    await deleteRecord(transaction, 'people', removedPerson.id);
    return keptPerson.id;
  });
}

/** Stops this device from offering to merge the two people. */
export function markPeopleDistinct(appContext, personId, otherPersonId) {
  return runWriteTransaction(appContext, async (transaction) => {
    await insertDistinctPeople(transaction, personId, otherPersonId);
    transaction.markChanged();
  });
}

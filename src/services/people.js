import { countPersonEntries } from '../db/entries';
import { updatePersonFields } from '../db/people';
import { deleteRecord } from '../db/rows';
import { AppError, throwFirstFieldError } from '../domain/errors';
import { getPersonErrors, normalizePersonFields } from '../domain/validation';
import { addPerson, requirePerson } from './transactionSteps';
import { runWriteTransaction } from './writeTransaction';

/** Inserts a person from `{ name, note, contactId }` and returns them. The name need not be unique. */
export function createPerson(appContext, input) {
  return runWriteTransaction(appContext, async (transaction) => {
    const personId = await addPerson(transaction, input);
    return requirePerson(transaction, personId);
  });
}

/**
 * Applies the fields that are present in `changes` and returns the person. Callers pass only what the user changed,
 * so that a change synced in the meantime to another field is kept.
 */
export function updatePerson(appContext, personId, changes) {
  return runWriteTransaction(appContext, async (transaction) => {
    const person = await requirePerson(transaction, personId);
    const fields = normalizePersonFields({ ...person, ...changes });
    throwFirstFieldError(`personId ${personId}`, getPersonErrors(fields));
    await updatePersonFields(transaction, person, fields);
    return requirePerson(transaction, personId);
  });
}

/** Soft-deletes a person. Throws `personHasEntries`, with `params.count`, while they have open or completed entries. */
export function deletePerson(appContext, personId) {
  return runWriteTransaction(appContext, async (transaction) => {
    const entryCount = await countPersonEntries(transaction, personId);
    if (entryCount > 0) {
      throw new AppError(`personId ${personId} has entryCount ${entryCount}`, {
        code: 'personHasEntries',
        params: { count: entryCount },
      });
    }
    await deleteRecord(transaction, 'people', personId);
  });
}

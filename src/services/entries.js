import { selectAttachments } from '../db/attachments';
import { countPersonEntries, insertEntry, updateEntryFields } from '../db/entries';
import { selectPeopleByName, updateLastUsedAt } from '../db/people';
import { selectRepayments } from '../db/repayments';
import { deleteRecord } from '../db/rows';
import { selectSettings } from '../db/settings';
import { getDefaultReminderPlan, getMatchingRepayments } from '../domain/entries';
import { AppError, throwFirstFieldError } from '../domain/errors';
import { findPersonByName } from '../domain/text';
import { getEntryEditErrors, getEntryErrors, normalizeEntryFields } from '../domain/validation';
import { addAttachments, addPerson, requireEntry, requirePerson } from './transactionSteps';
import { runWriteTransaction } from './writeTransaction';

async function findStoredPerson(transaction, person) {
  if (person.id) return requirePerson(transaction, person.id);
  if (!person.isTyped) return undefined;
  return findPersonByName(await selectPeopleByName(transaction, person.name, 1), person.name);
}

/**
 * Finds or inserts `person`, which is `{ id }` for a stored person and `{ name, contactId }` for a new one. A name
 * with `isTyped` was typed but not confirmed as new, so it means the stored person of that name if there is one.
 */
async function resolvePerson(transaction, person) {
  const storedPerson = await findStoredPerson(transaction, person);
  const personId = storedPerson?.id ?? (await addPerson(transaction, person));
  await updateLastUsedAt(transaction, personId);
  return { personId, isNewPerson: !storedPerson };
}

async function addEntry(transaction, { person, addedAttachments = [], ...input }) {
  const { defaultReminderTime } = await selectSettings(transaction);
  const fields = normalizeEntryFields({
    ...input,
    lentOn: input.lentOn ?? transaction.today,
    reminderPlan: input.reminderPlan ?? getDefaultReminderPlan(input.dueOn),
    reminderTime: input.reminderTime ?? defaultReminderTime,
  });
  throwFirstFieldError('the new entry', getEntryErrors(fields, { today: transaction.today }));
  const { personId, isNewPerson } = await resolvePerson(transaction, person);
  const entryId = await insertEntry(transaction, { ...fields, personId });
  await addAttachments(transaction, entryId, addedAttachments);
  return { entry: await requireEntry(transaction, entryId), createdPersonId: isNewPerson ? personId : null };
}

async function applyEntryChanges(transaction, storedEntry, changes, personId = storedEntry.personId) {
  const fields = normalizeEntryFields({ ...storedEntry, ...changes });
  const repayments = getMatchingRepayments(storedEntry, await selectRepayments(transaction, storedEntry.id));
  const errors = getEntryEditErrors(fields, { storedEntry, repayments, today: transaction.today });
  throwFirstFieldError(`entryId ${storedEntry.id}`, errors);
  await updateEntryFields(transaction, storedEntry, { ...fields, personId });
}

async function removeEntry(transaction, entryId) {
  for (const { id } of await selectRepayments(transaction, entryId)) await deleteRecord(transaction, 'repayments', id);
  for (const { id } of await selectAttachments(transaction, entryId)) {
    await deleteRecord(transaction, 'attachments', id);
  }
  await deleteRecord(transaction, 'entries', entryId);
}

/**
 * Inserts an entry, with its new person and `addedAttachments` if it has any. `lentOn` defaults to today, and a dated
 * entry to the `onDue` plan at the default time. Returns `{ entry, createdPersonId }`.
 */
export function createEntry(appContext, input) {
  return runWriteTransaction(appContext, (transaction) => addEntry(transaction, input));
}

/** The inverse of `createEntry`, whose result it takes. The person stays if another entry has used them since. */
export function undoCreateEntry(appContext, { entry, createdPersonId }) {
  return runWriteTransaction(appContext, async (transaction) => {
    await removeEntry(transaction, entry.id);
    if (createdPersonId && (await countPersonEntries(transaction, createdPersonId)) === 0) {
      await deleteRecord(transaction, 'people', createdPersonId);
    }
  });
}

/** Inserts an open, undated copy that is lent today, without repayments or attachments. Returns as `createEntry`. */
export function duplicateEntry(appContext, entryId) {
  return runWriteTransaction(appContext, async (transaction) => {
    const entry = await requireEntry(transaction, entryId);
    const { direction, kind, title, amountMinor, currency, quantity, note } = entry;
    const person = { id: entry.personId };
    return addEntry(transaction, { person, direction, kind, title, amountMinor, currency, quantity, note });
  });
}

/**
 * Applies the fields that are present in the third argument and returns the entry. Callers pass only what the user
 * changed, so that a change synced in the meantime to another field is kept.
 */
export function updateEntry(
  appContext,
  entryId,
  { person, addedAttachments = [], removedAttachmentIds = [], ...changes },
) {
  return runWriteTransaction(appContext, async (transaction) => {
    const storedEntry = await requireEntry(transaction, entryId);
    const { personId } = person ? await resolvePerson(transaction, person) : storedEntry;
    await applyEntryChanges(transaction, storedEntry, changes, personId);
    for (const id of removedAttachmentIds) await deleteRecord(transaction, 'attachments', id);
    await addAttachments(transaction, entryId, addedAttachments);
    return requireEntry(transaction, entryId);
  });
}

/**
 * Sets the due date. An undated entry without a plan gets the `onDue` plan, as a dated Quick Add does. Returns the
 * previous `{ dueOn, reminderPlan }`, with which `updateEntry` undoes the change.
 */
export function setDueDate(appContext, entryId, dueOn) {
  return runWriteTransaction(appContext, async (transaction) => {
    const entry = await requireEntry(transaction, entryId);
    const needsDefaultPlan = entry.dueOn === null && entry.reminderPlan === 'none';
    const reminderPlan = needsDefaultPlan ? getDefaultReminderPlan(dueOn) : entry.reminderPlan;
    await applyEntryChanges(transaction, entry, { dueOn, reminderPlan });
    return { dueOn: entry.dueOn, reminderPlan: entry.reminderPlan };
  });
}

/** Marks an item returned or money settled, without inventing a repayment. Does nothing to a completed entry. */
export function completeEntry(appContext, entryId) {
  return runWriteTransaction(appContext, async (transaction) => {
    const entry = await requireEntry(transaction, entryId);
    if (entry.status === 'open') await updateEntryFields(transaction, entry, { manuallyCompletedAt: transaction.now });
  });
}

/** The inverse of `completeEntry`. A fully repaid entry reopens only when a repayment is deleted. */
export function reopenEntry(appContext, entryId) {
  return runWriteTransaction(appContext, async (transaction) => {
    const entry = await requireEntry(transaction, entryId);
    if (entry.kind === 'money' && entry.remainingMinor <= 0) {
      throw new AppError(`entryId ${entryId} has remainingMinor ${entry.remainingMinor}`, { code: 'entryFullyRepaid' });
    }
    await updateEntryFields(transaction, entry, { manuallyCompletedAt: null });
  });
}

/** Soft-deletes an entry with its repayments and attachments. */
export function deleteEntry(appContext, entryId) {
  return runWriteTransaction(appContext, (transaction) => removeEntry(transaction, entryId));
}

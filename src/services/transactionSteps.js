import { selectAttachments } from '../db/attachments';
import { selectEntry, updateDerivedEntryColumns, updateEntryFields } from '../db/entries';
import { insertPerson, selectPerson } from '../db/people';
import { deleteRecord, insertRecord } from '../db/rows';
import { AppError, throwFirstFieldError } from '../domain/errors';
import { normalizeNote } from '../domain/text';
import { getAttachmentErrors, getPersonErrors, getRepaymentErrors, normalizePersonFields } from '../domain/validation';

// Validated steps that several services share. Each takes the caller's transaction.

export async function requireEntry(transaction, entryId) {
  const entry = await selectEntry(transaction, entryId);
  if (!entry) throw new AppError(`entryId ${entryId} is missing or deleted`, { code: 'entryNotFound' });
  return entry;
}

export async function requirePerson(transaction, personId) {
  const person = await selectPerson(transaction, personId);
  if (!person) throw new AppError(`personId ${personId} is missing or deleted`, { code: 'personNotFound' });
  return person;
}

/** Validates and inserts a person; returns the id. */
export function addPerson(transaction, input) {
  const fields = normalizePersonFields(input);
  throwFirstFieldError('the new person', getPersonErrors(fields));
  return insertPerson(transaction, fields);
}

/** Validates and inserts a repayment of kind `payment` or `offset`; returns the id. */
export async function addRepayment(transaction, { entryId, amountMinor, paidOn, note, kind = 'payment' }) {
  const entry = await requireEntry(transaction, entryId);
  if (entry.kind !== 'money' || entry.status !== 'open') {
    throw new AppError(`entryId ${entryId} has kind ${entry.kind} and status ${entry.status}`, {
      code: 'entryNotRepayable',
    });
  }
  const fields = { entryId, kind, amountMinor, currency: entry.currency, paidOn, note: normalizeNote(note) };
  throwFirstFieldError(`a repayment for entryId ${entryId}`, getRepaymentErrors(entry, fields, transaction.today));
  const repaymentId = await insertRecord(transaction, 'repayments', fields);
  await updateDerivedEntryColumns(transaction, entryId);
  return repaymentId;
}

/** Deletes a repayment and clears `manuallyCompletedAt`, which reopens its entry unless it is still fully repaid. */
export async function removeRepayment(transaction, repayment) {
  await deleteRecord(transaction, 'repayments', repayment.id);
  const entry = await selectEntry(transaction, repayment.entryId);
  if (entry) await updateEntryFields(transaction, entry, { manuallyCompletedAt: null });
}

/** Inserts `attachments`, each `{ id, kind, localPath, width, height }`, whose files are already stored. */
export async function addAttachments(transaction, entryId, attachments) {
  if (attachments.length === 0) return;
  const storedAttachments = await selectAttachments(transaction, entryId);
  throwFirstFieldError(`entryId ${entryId}`, getAttachmentErrors(storedAttachments.length + attachments.length));
  for (const [index, { id, kind, localPath, width, height }] of attachments.entries()) {
    // Distinct instants give every synced device the same order.
    const createdAt = transaction.now + index;
    await insertRecord(transaction, 'attachments', { id, entryId, kind, localPath, width, height, createdAt });
  }
}

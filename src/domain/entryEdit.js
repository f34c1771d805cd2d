import { getPresetDueDate } from './dueDates';
import { MUTABLE_FIELDS } from './fieldTimestamps';

// An edit is what the user changed in the Entry Editor. `draftChanges` lie over the stored entry, so an untouched field
// follows a change that syncs in while the editor is open. It is JSON-serializable.

export const EMPTY_EDIT = { draftChanges: {}, addedAttachments: [], removedAttachmentIds: [] };

const MONEY_FIELDS = MUTABLE_FIELDS.entries.value;

/** Returns the attachments that the entry would have if `edit` were saved. */
export function getEditedAttachments(storedAttachments, { addedAttachments, removedAttachmentIds }) {
  const omittedIds = [...removedAttachmentIds, ...addedAttachments.map(({ id }) => id)];
  return [...storedAttachments.filter(({ id }) => !omittedIds.includes(id)), ...addedAttachments];
}

/** Returns the draft changes that set `lentOn` in a new entry, where a due preset counts from it. */
export function getNewEntryDateChanges({ duePreset }, lentOn) {
  return duePreset === 'custom' ? { lentOn } : { lentOn, dueOn: getPresetDueDate(duePreset, lentOn) };
}

/**
 * Returns the part of a parsed draft that differs from `storedEntry`, as `updateEntry` takes it. Kind, amount and
 * currency are only meaningful together, so a change to one includes all three.
 */
export function getChangedEntryInput({ person, ...fields }, storedEntry) {
  const isChanged = (name) => fields[name] !== storedEntry[name];
  const isIncluded = (name) => (MONEY_FIELDS.includes(name) ? MONEY_FIELDS.some(isChanged) : isChanged(name));
  const changedFields = Object.fromEntries(Object.entries(fields).filter(([name]) => isIncluded(name)));
  return person.id === storedEntry.personId ? changedFields : { ...changedFields, person };
}

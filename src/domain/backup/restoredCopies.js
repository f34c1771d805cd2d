import { v5 as createUuidV5 } from 'uuid';
import { getFieldUpdatedAt } from '../fieldTimestamps';
import { mergeRecordVersions } from '../sync/merge';
import { isTombstone } from '../sync/records';

// A delete is final in sync, so a deleted record comes back as a copy under a new id. The copy's `originalId` names
// the first record of its lineage, which identifies it after that record's tombstone is purged or on another device.

const COPY_ID_NAMESPACE = '6f1d0c52-8a3e-4b7d-9c41-2e5a7b90d3f8';

export function getOriginalId(record) {
  return record.originalId ?? record.id;
}

/** Every device derives the same id, so copies made on two devices merge. A child's copy is specific to its entry. */
export function deriveCopyId(id, entryId) {
  return createUuidV5(entryId ? `${entryId}/${id}` : id, COPY_ID_NAMESPACE);
}

export function createCopy(record, copyId) {
  return { ...record, id: copyId, originalId: getOriginalId(record) };
}

/** Returns the live record among `candidates` that is `record` under any id. A child must be in the same entry. */
export function findCounterpart(record, candidates) {
  return candidates.find((candidate) => candidate && !isTombstone(candidate) && candidate.entryId === record.entryId);
}

/** Merges `record` into `counterpart` by the sync rules, keeping the identity of `counterpart`. */
export function mergeIntoCounterpart(counterpart, { originalId, ...record }) {
  return mergeRecordVersions(counterpart, { ...record, id: counterpart.id });
}

/** The timestamp advances so that the backup's `personId` does not win a later merge. */
export function reassignPerson(entry, personId) {
  if (entry.personId === personId) return entry;
  const fieldUpdatedAt = { ...entry.fieldUpdatedAt, personId: getFieldUpdatedAt(entry, 'personId') + 1 };
  return { ...entry, personId, fieldUpdatedAt };
}

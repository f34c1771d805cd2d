import { selectEntry } from '../../db/entries';
import { getRecordKey } from '../../domain/backup/selection';
import { RECORD_TYPES } from '../../domain/sync/records';

function compareItems(first, second) {
  const typeOrder = RECORD_TYPES.indexOf(first.record.type) - RECORD_TYPES.indexOf(second.record.type);
  return typeOrder || second.record.createdAt - first.record.createdAt;
}

/**
 * Collects, from the steps of a restore plan, the deleted records that the user can choose to bring back. An item is
 * `{ key, record }`. That of an entry adds `personName` and `childCounts`, `{ repayment, attachment }`; that of a
 * repayment or attachment adds its live `entry`, or null.
 */
export function createDeletedRecordList(executor) {
  const itemsByKey = new Map();
  const personNamesById = new Map();

  async function getItemDetails(record) {
    if (record.type === 'person') return {};
    if (record.type !== 'entry') return { entry: await selectEntry(executor, record.entryId) };
    return { personName: personNamesById.get(record.personId) ?? '', childCounts: { repayment: 0, attachment: 0 } };
  }

  async function addStep({ outcome, record, sourceId }) {
    const key = getRecordKey({ type: record.type, id: sourceId });
    if (record.type === 'person') personNamesById.set(sourceId, record.name);
    if (outcome === 'deleted') itemsByKey.set(key, { key, record, ...(await getItemDetails(record)) });
    // A person whom an added entry needs comes back without being chosen.
    if (outcome === 'recreated') itemsByKey.delete(key);
    if (outcome === 'deletedWithEntry') {
      itemsByKey.get(getRecordKey({ type: 'entry', id: record.entryId })).childCounts[record.type] += 1;
    }
  }

  return {
    async addSteps(steps) {
      for (const step of steps) await addStep(step);
    },
    /** Returns the items by record type, newest first. */
    getItems: () => [...itemsByKey.values()].sort(compareItems),
  };
}

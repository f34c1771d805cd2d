export function getRecordKey({ type, id }) {
  return `${type}/${id}`;
}

/**
 * Applies the user's choice, the set `selectedKeys`, to a restore `preview`. Returns `requiredKeys`, the people who
 * come back because a chosen entry needs them, and `addedCounts`, what the restore would add by record type.
 */
export function applySelection(preview, selectedKeys) {
  const requiredKeys = new Set(
    preview.deletedRecords
      .filter(({ key, record }) => record.type === 'entry' && selectedKeys.has(key))
      .map(({ record }) => getRecordKey({ type: 'person', id: record.personId })),
  );
  const addedCounts = { ...preview.addedCounts };
  for (const { key, record, childCounts = {} } of preview.deletedRecords) {
    if (!selectedKeys.has(key) && !requiredKeys.has(key)) continue;
    addedCounts[record.type] += 1;
    for (const [type, count] of Object.entries(childCounts)) addedCounts[type] += count;
  }
  return { requiredKeys, addedCounts };
}

export function hasChanges({ addedCounts, updatedCount }) {
  return updatedCount > 0 || Object.values(addedCounts).some((count) => count > 0);
}

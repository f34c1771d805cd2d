import stringifyCanonically from 'fast-json-stable-stringify';
import { getFieldUpdatedAt } from '../fieldTimestamps';
import {
  FIELDS_BY_RECORD_TYPE,
  getUnknownProperties,
  isTombstone,
  METADATA_PROPERTIES,
  pickProperties,
  toTombstone,
} from './records';

/** Returns the `{ values, updatedAt }` of each field that `record` has. An unknown property is a field of its own. */
function getFieldVersions(record) {
  const unknownFields = getUnknownProperties(record).map((property) => [property, [property]]);
  return [...Object.entries(FIELDS_BY_RECORD_TYPE[record.type]), ...unknownFields]
    .filter(([, properties]) => properties[0] in record)
    .map(([field, properties]) => ({
      field,
      values: pickProperties(record, properties),
      updatedAt: getFieldUpdatedAt(record, field),
    }));
}

function isLaterVersion(version, otherVersion) {
  if (version.updatedAt !== otherVersion.updatedAt) return version.updatedAt > otherVersion.updatedAt;
  return stringifyCanonically(version.values) > stringifyCanonically(otherVersion.values);
}

function mergeFields(records) {
  const latestVersions = new Map();
  for (const version of records.flatMap(getFieldVersions)) {
    const latestVersion = latestVersions.get(version.field);
    if (!latestVersion || isLaterVersion(version, latestVersion)) latestVersions.set(version.field, version);
  }

  const createdAt = Math.min(...records.map((record) => record.createdAt));
  const mergedRecord = { ...pickProperties(records[0], METADATA_PROPERTIES), createdAt, fieldUpdatedAt: {} };
  for (const { field, values, updatedAt } of latestVersions.values()) {
    Object.assign(mergedRecord, values);
    if (updatedAt !== createdAt) mergedRecord.fieldUpdatedAt[field] = updatedAt;
  }
  return mergedRecord;
}

/**
 * Merges one or more versions of one record: a delete wins, and otherwise the latest value of each field. The merge is
 * commutative, associative and idempotent, so devices converge in whatever order they see each other's versions.
 */
export function mergeRecordVersions(...records) {
  const tombstones = records.filter(isTombstone);
  if (tombstones.length === 0) return mergeFields(records);
  const deletedAt = Math.min(...tombstones.map((tombstone) => tombstone.deletedAt));
  return mergeFields(records.map((record) => toTombstone(record, deletedAt)));
}

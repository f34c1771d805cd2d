import { MUTABLE_FIELDS } from '../fieldTimestamps';

// A record is the form in which sync and backup exchange one row; docs/sync.md specifies it.

export const RECORD_SCHEMA_VERSION = 1;

/** The properties that every record has. `deletedAt` is null except in a tombstone. */
export const METADATA_PROPERTIES = ['schemaVersion', 'type', 'id', 'createdAt', 'deletedAt', 'fieldUpdatedAt'];

/** Only a record that a restore brought back has `originalId`: the id of the deleted record that it replaces. */
const ORIGIN_FIELD = { originalId: ['originalId'] };

/** Each field is one unit of conflict resolution and lists the properties that merge together. */
export const FIELDS_BY_RECORD_TYPE = {
  person: { ...MUTABLE_FIELDS.people, ...ORIGIN_FIELD },
  entry: { ...MUTABLE_FIELDS.entries, ...ORIGIN_FIELD },
  repayment: { value: ['entryId', 'kind', 'amountMinor', 'currency', 'paidOn', 'note'], ...ORIGIN_FIELD },
  attachment: { value: ['entryId', 'kind', 'width', 'height'], ...ORIGIN_FIELD },
};

/** Parents precede their children. */
export const RECORD_TYPES = Object.keys(FIELDS_BY_RECORD_TYPE);

const CONTENT_PROPERTIES_BY_TYPE = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, Object.values(FIELDS_BY_RECORD_TYPE[type]).flat()]),
);

export function getContentProperties(type) {
  return CONTENT_PROPERTIES_BY_TYPE[type];
}

export function pickProperties(object, properties) {
  return Object.fromEntries(properties.filter((name) => name in object).map((name) => [name, object[name]]));
}

/** Returns the properties of `record` that a later version of the app added. */
export function getUnknownProperties(record) {
  const knownProperties = [...METADATA_PROPERTIES, ...getContentProperties(record.type)];
  return Object.keys(record).filter((property) => !knownProperties.includes(property));
}

export function isTombstone(record) {
  return record.deletedAt !== null;
}

/** Returns `record` without its content. A person keeps the name, which a live entry may still display. */
export function toTombstone(record, deletedAt) {
  const retainedFields = record.type === 'person' ? ['name'] : [];
  return {
    ...pickProperties(record, [...METADATA_PROPERTIES, ...retainedFields]),
    deletedAt,
    fieldUpdatedAt: pickProperties(record.fieldUpdatedAt, retainedFields),
  };
}

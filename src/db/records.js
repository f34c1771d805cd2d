import {
  getContentProperties,
  getUnknownProperties,
  isTombstone,
  pickProperties,
  RECORD_SCHEMA_VERSION,
  toTombstone,
} from '../domain/sync/records';
import { buildSelectList, IN_ID_LIST } from './rows';

// Converts between rows of the synced tables and the records that sync and backup exchange.

export const TABLES_BY_RECORD_TYPE = {
  person: 'people',
  entry: 'entries',
  repayment: 'repayments',
  attachment: 'attachments',
};

function toRecord(type, { fieldUpdatedAt, unknownFields, originalId, ...columns }) {
  const record = {
    ...JSON.parse(unknownFields),
    ...columns,
    ...(originalId === null ? {} : { originalId }),
    schemaVersion: RECORD_SCHEMA_VERSION,
    type,
    fieldUpdatedAt: JSON.parse(fieldUpdatedAt),
  };
  return isTombstone(record) ? toTombstone(record, record.deletedAt) : record;
}

/** Returns the column values that store `record`. A tombstone has none for its content. */
export function toRowValues(record) {
  const unknownProperties = getUnknownProperties(record);
  return {
    ...pickProperties(record, ['createdAt', 'deletedAt', ...getContentProperties(record.type)]),
    fieldUpdatedAt: JSON.stringify(record.fieldUpdatedAt),
    unknownFields: unknownProperties.length > 0 ? JSON.stringify(pickProperties(record, unknownProperties)) : null,
  };
}

/** Returns a map from id to record for those of `ids` that are stored. A deleted row gives its tombstone. */
export async function selectRecordsById(executor, type, ids) {
  const table = TABLES_BY_RECORD_TYPE[type];
  const properties = ['id', 'createdAt', 'deletedAt', 'fieldUpdatedAt', 'unknownFields', ...getContentProperties(type)];
  const sql = `SELECT ${buildSelectList(table, properties)} FROM ${table} WHERE id ${IN_ID_LIST}`;
  const rows = await executor.getAll(sql, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.id, toRecord(type, row)]));
}

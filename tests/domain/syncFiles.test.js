import { toTombstone } from '../../src/domain/sync/records';
import { decodeRecordFile, encodeRecord, getRecordFileId, parseRecordFileId } from '../../src/domain/sync/syncFiles';
import { ENTRY_RECORD, PERSON_RECORD, REPAYMENT_RECORD } from '../support/recordFixtures';

function decodeRecord(record) {
  return decodeRecordFile(getRecordFileId(record), encodeRecord(record));
}

test('encodes a record as JSON with sorted keys', () => {
  expect(new TextDecoder().decode(encodeRecord(PERSON_RECORD))).toBe(
    '{"createdAt":1000,"deletedAt":null,"fieldUpdatedAt":{},"id":"person-1","name":"Zoë","note":null,' +
      '"schemaVersion":1,"type":"person"}',
  );
});

test.each([
  ['an item', { ...ENTRY_RECORD, kind: 'item', amountMinor: null, currency: null }],
  ['a tombstone', toTombstone(REPAYMENT_RECORD, 2000)],
  ['an unknown property', { ...ENTRY_RECORD, tags: ['holiday'] }],
  ['a name of 80 emoji', { ...PERSON_RECORD, name: '🎸'.repeat(80) }],
  ['a due date before the lending date', { ...ENTRY_RECORD, dueOn: '2020-01-01' }],
])('accepts %s', (_, record) => {
  expect(decodeRecord(record)).toEqual({ record });
});

test.each([
  ['a fractional amount', { amountMinor: 19.9 }],
  ['money without an amount', { amountMinor: null }],
  ['an unknown currency', { currency: 'ZZZ' }],
  ['an impossible date', { lentOn: '2027-02-30' }],
  ['a due date whose reminders would have five-digit years', { dueOn: '9999-12-31' }],
  ['a title that is too long', { title: 'x'.repeat(101) }],
  ['a missing title', { title: undefined }],
  ['a path as an id', { personId: '../settings' }],
  ['a text timestamp', { fieldUpdatedAt: { title: 'today' } }],
  ['more than 1 MB', { padding: 'x'.repeat(1024 * 1024) }],
])('reports a record with %s as corrupt', (_, changes) => {
  expect(decodeRecord({ ...ENTRY_RECORD, ...changes })).toEqual({ problem: 'corrupt' });
});

test.each(['', '{"type":', 'null', '[]'])('reports the content %j as corrupt', (text) => {
  expect(decodeRecordFile('entry-1.json', new TextEncoder().encode(text))).toEqual({ problem: 'corrupt' });
});

test('reports a record under another record’s file id as corrupt', () => {
  expect(decodeRecordFile('entry-2.json', encodeRecord(ENTRY_RECORD))).toEqual({ problem: 'corrupt' });
});

test('reports a higher schemaVersion as newer, whatever its content', () => {
  expect(decodeRecord({ ...ENTRY_RECORD, schemaVersion: 2, title: 7 })).toEqual({ problem: 'newer' });
});

test.each(['photo-1.jpg', 'budget-1.json', 'entry-../1.json'])('does not take %s for a record', (fileId) => {
  expect(parseRecordFileId(fileId)).toBeNull();
});

import * as fc from 'fast-check';
import { mergeRecordVersions } from '../../src/domain/sync/merge';
import { toTombstone } from '../../src/domain/sync/records';
import { ENTRY_RECORD, PERSON_RECORD } from '../support/recordFixtures';

function editEntry(changes, fieldUpdatedAt) {
  return { ...ENTRY_RECORD, ...changes, fieldUpdatedAt };
}

test('keeps edits to different fields', () => {
  const merged = mergeRecordVersions(
    editEntry({ title: 'Opera' }, { title: 2000 }),
    editEntry({ dueOn: '2027-02-01' }, { dueOn: 3000 }),
  );

  expect(merged).toEqual(editEntry({ title: 'Opera', dueOn: '2027-02-01' }, { title: 2000, dueOn: 3000 }));
});

test('takes the later edit of one field', () => {
  const versions = [editEntry({ title: 'Ballet' }, { title: 3000 }), editEntry({ title: 'Opera' }, { title: 2000 })];

  expect(mergeRecordVersions(...versions).title).toBe('Ballet');
});

test('breaks a tie with the greater JSON value', () => {
  const versions = [editEntry({ title: 'Ballet' }, { title: 2000 }), editEntry({ title: 'Opera' }, { title: 2000 })];

  expect(mergeRecordVersions(...versions).title).toBe('Opera');
});

test('never pairs one device’s amount with another’s currency', () => {
  const merged = mergeRecordVersions(
    editEntry({ amountMinor: 7000 }, { value: 2000 }),
    editEntry({ currency: 'JPY' }, { value: 3000 }),
  );

  expect(merged).toMatchObject({ amountMinor: 5000, currency: 'JPY' });
});

test('lets a delete win over a later edit, and leaves no content', () => {
  const merged = mergeRecordVersions(toTombstone(ENTRY_RECORD, 2000), editEntry({ title: 'Opera' }, { title: 3000 }));

  expect(merged).toEqual({
    schemaVersion: 1,
    type: 'entry',
    id: 'entry-1',
    createdAt: 1000,
    deletedAt: 2000,
    fieldUpdatedAt: {},
  });
});

test('keeps the latest name in a person’s tombstone', () => {
  const renamedPerson = { ...PERSON_RECORD, name: 'Zoë Berg', fieldUpdatedAt: { name: 3000 } };

  const merged = mergeRecordVersions(toTombstone(PERSON_RECORD, 2000), renamedPerson);

  expect(merged).toMatchObject({ deletedAt: 2000, name: 'Zoë Berg' });
});

test('keeps an unknown property that only one version has', () => {
  const merged = mergeRecordVersions(editEntry({ title: 'Opera' }, { title: 3000 }), editEntry({ tags: ['a'] }, {}));

  expect(merged.tags).toEqual(['a']);
});

describe('for any versions of a record', () => {
  const instant = fc.integer({ min: 1, max: 4 });
  const text = fc.constantFrom('a', 'b', 'c');
  const version = fc
    .record(
      {
        createdAt: instant,
        deletedAt: fc.option(instant, { freq: 2 }),
        name: text,
        note: fc.option(text),
        nickname: text,
        fieldUpdatedAt: fc.record({ name: instant, note: instant, nickname: instant }, { requiredKeys: [] }),
      },
      { requiredKeys: ['createdAt', 'deletedAt', 'name', 'note', 'fieldUpdatedAt'] },
    )
    .map((fields) => mergeRecordVersions({ ...PERSON_RECORD, ...fields }));

  function checkProperty(assertion) {
    fc.assert(fc.property(version, version, version, assertion), { seed: 1, numRuns: 300 });
  }

  test('the merge is commutative', () => {
    checkProperty((a, b) => expect(mergeRecordVersions(a, b)).toEqual(mergeRecordVersions(b, a)));
  });

  test('the merge is associative', () => {
    checkProperty((a, b, c) =>
      expect(mergeRecordVersions(mergeRecordVersions(a, b), c)).toEqual(
        mergeRecordVersions(a, mergeRecordVersions(b, c)),
      ),
    );
  });

  test('the merge is idempotent', () => {
    checkProperty((a) => expect(mergeRecordVersions(a, a)).toEqual(a));
  });
});

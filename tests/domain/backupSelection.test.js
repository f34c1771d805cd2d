import { applySelection } from '../../src/domain/backup/selection';
import { ENTRY_RECORD, PERSON_RECORD } from '../support/recordFixtures';

const PREVIEW = {
  addedCounts: { person: 0, entry: 4, repayment: 0, attachment: 0 },
  deletedRecords: [
    { key: 'person/person-1', record: PERSON_RECORD },
    { key: 'entry/entry-1', record: ENTRY_RECORD, childCounts: { repayment: 2, attachment: 1 } },
  ],
};

test('counts no deleted record that was not chosen', () => {
  expect(applySelection(PREVIEW, new Set()).addedCounts).toEqual({ person: 0, entry: 4, repayment: 0, attachment: 0 });
});

test('counts a chosen entry with its children and its deleted person', () => {
  expect(applySelection(PREVIEW, new Set(['entry/entry-1']))).toEqual({
    requiredKeys: new Set(['person/person-1']),
    addedCounts: { person: 1, entry: 5, repayment: 2, attachment: 1 },
  });
});

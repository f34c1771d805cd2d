import { getChangedEntryInput, getEditedAttachments, getNewEntryDateChanges } from '../../src/domain/entryEdit';

describe('getChangedEntryInput', () => {
  const fields = { kind: 'money', amountMinor: 5000, currency: 'EUR', title: 'Rent', note: null };
  const storedEntry = { ...fields, personId: 'sam' };
  const input = { ...fields, person: { id: 'sam', name: 'Sam' } };

  test('returns only the field that differs', () => {
    expect(getChangedEntryInput({ ...input, note: 'Cash' }, storedEntry)).toEqual({ note: 'Cash' });
  });

  test('includes the kind and amount when the currency differs', () => {
    expect(getChangedEntryInput({ ...input, currency: 'USD' }, storedEntry)).toEqual({
      kind: 'money',
      amountMinor: 5000,
      currency: 'USD',
    });
  });

  test('includes a new person', () => {
    expect(getChangedEntryInput({ ...input, person: { name: 'Mei' } }, storedEntry)).toEqual({
      person: { name: 'Mei' },
    });
  });
});

describe('getNewEntryDateChanges', () => {
  test('counts a preset from the new date and clamps it to the month', () => {
    expect(getNewEntryDateChanges({ duePreset: 'oneMonth' }, '2027-01-31')).toEqual({
      lentOn: '2027-01-31',
      dueOn: '2027-02-28',
    });
  });

  test('leaves a custom due date unchanged', () => {
    expect(getNewEntryDateChanges({ duePreset: 'custom' }, '2027-01-05')).toEqual({ lentOn: '2027-01-05' });
  });
});

describe('getEditedAttachments', () => {
  test('omits removed attachments and appends added ones', () => {
    const edit = { addedAttachments: [{ id: 'c' }], removedAttachmentIds: ['a'] };

    expect(getEditedAttachments([{ id: 'a' }, { id: 'b' }], edit)).toEqual([{ id: 'b' }, { id: 'c' }]);
  });

  test('lists an added attachment once after it has been stored', () => {
    const edit = { addedAttachments: [{ id: 'a' }], removedAttachmentIds: [] };

    expect(getEditedAttachments([{ id: 'a' }], edit)).toEqual([{ id: 'a' }]);
  });
});

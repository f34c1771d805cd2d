const METADATA = { schemaVersion: 1, createdAt: 1000, deletedAt: null, fieldUpdatedAt: {} };

export const PERSON_RECORD = { ...METADATA, type: 'person', id: 'person-1', name: 'Zoë', note: null };

export const ENTRY_RECORD = {
  ...METADATA,
  type: 'entry',
  id: 'entry-1',
  personId: 'person-1',
  direction: 'lent',
  kind: 'money',
  amountMinor: 5000,
  currency: 'EUR',
  title: 'Concert tickets',
  quantity: 1,
  note: null,
  lentOn: '2027-01-03',
  dueOn: null,
  manuallyCompletedAt: null,
  reminderPlan: 'none',
  reminderTime: '09:00',
};

export const REPAYMENT_RECORD = {
  ...METADATA,
  type: 'repayment',
  id: 'repayment-1',
  entryId: 'entry-1',
  kind: 'payment',
  amountMinor: 2000,
  currency: 'EUR',
  paidOn: '2027-01-05',
  note: null,
};

export const ATTACHMENT_RECORD = {
  ...METADATA,
  type: 'attachment',
  id: 'attachment-1',
  entryId: 'entry-1',
  kind: 'photo',
  width: 2048,
  height: 1536,
};

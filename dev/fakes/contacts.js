import { AppError } from '../../src/domain/errors';

export const SAMPLE_CONTACTS = [
  { name: 'Amara Okafor', contactId: 'contact-1' },
  { name: 'Ben Walsh', contactId: 'contact-2' },
  { name: 'Zoë Moreau', contactId: 'contact-3' },
  { name: 'Νίκος Παπαδάκης', contactId: 'contact-4' },
];

/** A contact picker that returns the first sample contact until `setContact` or `setOutcome` changes its answer. */
export function createFakeContacts() {
  const state = { outcome: 'picked', contact: SAMPLE_CONTACTS[0] };
  return {
    async pickContact() {
      const { outcome, contact } = state;
      if (outcome === 'failed') throw new AppError('the fake outcome is failed', { code: 'contactsFailed' });
      return outcome === 'picked' ? { status: outcome, contact } : { status: outcome };
    },
    setContact(contact) {
      state.contact = contact;
    },
    /** `outcome` is `picked`, `cancelled`, `denied` or `failed`. */
    setOutcome(outcome) {
      state.outcome = outcome;
    },
  };
}

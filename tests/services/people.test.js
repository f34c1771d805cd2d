import { pickPersonFromContacts } from '../../src/services/contacts';
import { completeEntry, deleteEntry } from '../../src/services/entries';
import { createPerson, deletePerson, updatePerson } from '../../src/services/people';
import { getPerson } from '../../src/services/personSearch';
import { createTestContext, createTestEntry } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext();
});

describe('createPerson', () => {
  test('stores the trimmed name and note', async () => {
    expect(await createPerson(appContext, { name: '  Zoë  Moreau ', note: ' Flatmate ' })).toMatchObject({
      name: 'Zoë Moreau',
      note: 'Flatmate',
    });
  });

  test.each([
    ['removes the direction marks of a pasted name', '\u202aSam\u202c', 'Sam'],
    ['removes an override that would reverse the amount after the name', 'Sam\u202e', 'Sam'],
    ['keeps the joiner of an emoji', 'Sam 👩\u200d🔧', 'Sam 👩\u200d🔧'],
  ])('%s', async (_, name, expectedName) => {
    expect((await createPerson(appContext, { name })).name).toBe(expectedName);
  });

  test('allows two people with one name', async () => {
    const firstPerson = await createPerson(appContext, { name: 'Sam' });
    const secondPerson = await createPerson(appContext, { name: 'Sam' });

    expect(secondPerson.id).not.toBe(firstPerson.id);
  });

  test.each([
    ['nameRequired', { name: '  ' }],
    ['nameRequired', { name: '\u200b' }],
    ['nameTooLong', { name: 'a'.repeat(81) }],
    ['noteTooLong', { name: 'Sam', note: 'a'.repeat(5001) }],
  ])('rejects invalid input with %s', async (code, input) => {
    await expect(createPerson(appContext, input)).rejects.toMatchObject({ code });
  });

  test('rejects a fourth person on the free tier', async () => {
    for (const name of ['Sam', 'Mei', 'Jonas']) await createPerson(appContext, { name });

    await expect(createPerson(appContext, { name: 'Priya' })).rejects.toMatchObject({
      code: 'limitReached',
      params: { limit: 'people' },
    });
  });
});

describe('updatePerson', () => {
  test('keeps the fields that are not passed', async () => {
    const { id } = await createPerson(appContext, { name: 'Sam', note: 'Flatmate', contactId: 'contact-1' });

    expect(await updatePerson(appContext, id, { name: 'Samuel' })).toMatchObject({
      name: 'Samuel',
      note: 'Flatmate',
      contactId: 'contact-1',
    });
  });

  test('rejects a blank name', async () => {
    const { id } = await createPerson(appContext, { name: 'Sam' });

    await expect(updatePerson(appContext, id, { name: '' })).rejects.toMatchObject({ code: 'nameRequired' });
  });

  test('rejects a deleted person', async () => {
    const { id } = await createPerson(appContext, { name: 'Sam' });
    await deletePerson(appContext, id);

    await expect(updatePerson(appContext, id, { name: 'Samuel' })).rejects.toMatchObject({ code: 'personNotFound' });
  });
});

describe('deletePerson', () => {
  test('is blocked by open and completed entries and reports their count', async () => {
    await createTestEntry(appContext);
    const entry = await createTestEntry(appContext);
    await completeEntry(appContext, entry.id);

    await expect(deletePerson(appContext, entry.personId)).rejects.toMatchObject({
      code: 'personHasEntries',
      params: { count: 2 },
    });
  });

  test('is not blocked by deleted entries', async () => {
    const entry = await createTestEntry(appContext);
    await deleteEntry(appContext, entry.id);

    await deletePerson(appContext, entry.personId);

    expect(await getPerson(appContext, entry.personId)).toBeNull();
  });
});

describe('pickPersonFromContacts', () => {
  test('returns the name and contactId of a new contact', async () => {
    const { person } = await pickPersonFromContacts(appContext);

    expect(person).toEqual({ name: 'Amara Okafor', contactId: 'contact-1' });
  });

  test('returns the stored person of a contact that was picked before', async () => {
    const { id } = await createPerson(appContext, { name: 'Amara', contactId: 'contact-1' });

    const { person } = await pickPersonFromContacts(appContext);

    expect(person).toEqual({ id, name: 'Amara' });
  });

  test('treats the contact of a deleted person as new', async () => {
    const { id } = await createPerson(appContext, { name: 'Amara', contactId: 'contact-1' });
    await deletePerson(appContext, id);

    const { person } = await pickPersonFromContacts(appContext);

    expect(person).toEqual({ name: 'Amara Okafor', contactId: 'contact-1' });
  });

  test.each([
    ['cancelled', false],
    ['denied', true],
  ])('returns no person when the outcome is %s', async (outcome, isPermissionDenied) => {
    appContext.contacts.setOutcome(outcome);

    expect(await pickPersonFromContacts(appContext)).toEqual({ person: null, isPermissionDenied });
  });

  test('rejects a contact without a name', async () => {
    appContext.contacts.setContact({ name: ' ', contactId: 'contact-9' });

    await expect(pickPersonFromContacts(appContext)).rejects.toMatchObject({ code: 'contactHasNoName' });
  });
});

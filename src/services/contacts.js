import { selectPersonWithContactId } from '../db/people';
import { AppError } from '../domain/errors';
import { normalizeLine } from '../domain/text';

/**
 * Shows the contact picker and returns `{ person, isPermissionDenied }`. `person` is `{ id, name }` if the contact is
 * already stored, `{ name, contactId }` if not, and null if none was picked. It writes nothing.
 */
export async function pickPersonFromContacts(appContext) {
  const { status, contact } = await appContext.contacts.pickContact();
  if (status !== 'picked') return { person: null, isPermissionDenied: status === 'denied' };

  const { contactId } = contact;
  const storedPerson = await appContext.database.read((executor) => selectPersonWithContactId(executor, contactId));
  if (storedPerson) return { person: { id: storedPerson.id, name: storedPerson.name }, isPermissionDenied: false };

  const name = normalizeLine(contact.name);
  if (name === '') throw new AppError(`contactId ${contactId} has an empty name`, { code: 'contactHasNoName' });
  return { person: { name, contactId }, isPermissionDenied: false };
}

// The legacy picker returns the chosen contact's fields. The current one returns a handle, whose reads need access to
// the whole address book on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { AppError } from '../domain/errors';

// The Android module interpolates the missing first and last name of a contact that has no display name.
const ANDROID_MISSING_NAME = 'null null';

function getDisplayName({ name, firstName, middleName, lastName, nickname, company }) {
  if (name && name !== ANDROID_MISSING_NAME) return name;
  // The iOS picker's result has only the name's parts.
  return [firstName, middleName, lastName].filter(Boolean).join(' ') || nickname || company || '';
}

// The iOS module copies the contact's photo to the app's cache. On Android these URIs belong to the address book.
function deleteCachedPhotos({ image, rawImage }) {
  for (const photo of [image, rawImage]) {
    if (photo?.uri) new File(photo.uri).delete();
  }
}

async function presentPicker() {
  // The iOS picker runs outside the app and needs no permission. On Android the module queries the address book.
  if (Platform.OS === 'android') {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
  }
  const contact = await presentContactPickerAsync();
  if (!contact) return { status: 'cancelled' };
  if (Platform.OS === 'ios') deleteCachedPhotos(contact);
  return { status: 'picked', contact: { name: getDisplayName(contact), contactId: contact.id } };
}

export function createContacts() {
  return {
    /**
     * Shows the system picker. Resolves to `{ status }`, which is `picked`, `cancelled` or `denied`. `picked` comes
     * with `contact`, `{ name, contactId }`, whose name may be empty. Rejects with `contactsFailed`.
     */
    async pickContact() {
      try {
        return await presentPicker();
      } catch (error) {
        throw new AppError(`the contact picker failed: ${error.message}`, { code: 'contactsFailed', cause: error });
      }
    },
  };
}
